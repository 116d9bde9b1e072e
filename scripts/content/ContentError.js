/** A mistake that the editor can mend. It is printed as a message, with no stack trace. */
class ContentError extends Error {}

module.exports = { ContentError };
