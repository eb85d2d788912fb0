const path = require('path');

module.exports = {
  dependencies: {
    'hereabouts-radio': {root: path.join(__dirname, 'modules/radio')},
  },
};
