module.exports = require("../../frontend/app.config.js");
