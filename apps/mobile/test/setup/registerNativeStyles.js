// Under Jest, NativeWind registers neither its components nor its styles.
require('react-native-css-interop/dist/runtime/components');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

injectData(require('./styles.generated.json'));
