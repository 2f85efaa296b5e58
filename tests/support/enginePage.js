// Stands for an engine page, which Metro hands to the app as an asset's number.
module.exports = 1;
