import cors from "cors";
import type { RequestHandler } from "express";
import helmet from "helmet";

export function securityHeaders(coverOrigins: string[]): RequestHandler {
  return helmet({
    // Helmet's own policy blocks outside covers and plain http, and allows scripts.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        // This also stops a cover that redirects to another origin.
        imgSrc: ["'self'", ...coverOrigins],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    // The policy covers framing, and the rest guard scripts, plug-ins and downloads. We have none.
    xFrameOptions: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xXssProtection: false,
    xPermittedCrossDomainPolicies: false,
    xDownloadOptions: false,
  });
}

/** No cache or search engine may hold a copy that outlives a revoke. */
export const keepPrivate: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("X-Robots-Tag", "noindex");
  next();
};

/** The web build may be anywhere, and there is no cookie or session for another site to ride on. */
export const allowAnyOrigin = cors({
  methods: "GET,POST,DELETE",
  exposedHeaders: "Retry-After",
  maxAge: 86_400,
});
