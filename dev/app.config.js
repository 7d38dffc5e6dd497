const production = require('../app.config');

module.exports = { ...production, extra: { ...production.extra } };
