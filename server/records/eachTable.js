// drizzle-kit sees a table only as an export of its own, and these are made from the registry.
module.exports = require('./tables').recordTables;
