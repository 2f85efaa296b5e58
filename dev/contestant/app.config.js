const { configFor } = require('../expoProject');

module.exports = configFor(__dirname).app;
