import { exportWebApp } from "@/dev/harness/web-app";

export default function exportWebApps() {
  exportWebApp("dev");
  exportWebApp("production");
}
