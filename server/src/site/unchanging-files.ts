/** The web build names these after their content or version, so a stored one is never out of date. */
export const UNCHANGING_FILE = /[.-][0-9a-f]{32}[.@]|^maplibre\//;
