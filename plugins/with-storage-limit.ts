import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

const PROPERTY = "AsyncStorage_db_size_in_MB";

// Three copies of 20,000 entries at 7 KB, the size of an entry with every field full, are 420 MB.
// This is a ceiling: the database takes only the space that it uses.
const LIMIT_MB = 512;

/** Android refuses writes once AsyncStorage holds 6 MB, unless the build says otherwise. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.type !== "property" || item.key !== PROPERTY),
      { type: "property", key: PROPERTY, value: String(LIMIT_MB) },
    ];
    return mod;
  });

export default withStorageLimit;
