// Under the emulator, Google's auth library would otherwise probe for a metadata server. It is set
// here because the emulator's environment does not reach the process that discovers functions.
if (process.env.FUNCTIONS_EMULATOR) process.env.METADATA_SERVER_DETECTION = 'none';
