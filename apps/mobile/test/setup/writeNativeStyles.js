const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Compiles the Tailwind classes as Metro does, so that tests render the phone's styles. */
module.exports = function writeNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  writeFileSync(path.join(__dirname, 'styles.generated.json'), JSON.stringify(styles));
};
