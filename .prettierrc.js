module.exports = { singleQuote: true, arrowParens: 'avoid' };
