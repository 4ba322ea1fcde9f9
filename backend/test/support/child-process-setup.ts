// The child processes that open booking files run from their TypeScript source in tests.
process.env.NODE_OPTIONS = '--import tsx --conditions=daybyday-source';
