// zustand's middleware reads import.meta, which a browser rejects in a classic script.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
