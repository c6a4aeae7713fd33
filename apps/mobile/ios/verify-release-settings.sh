#!/bin/sh
# An Xcode build phase. It reads the same file as react-native-config.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

cd "$SRCROOT/.."
catalogue_url=$(
  sed -nE 's/^(export +)?CATALOGUE_URL *= *//p' "${ENVFILE:-.env}" 2>/dev/null | tail -n 1 | tr -d "\"'\r"
)

if ! printf '%s\n' "$catalogue_url" | grep -Eq '^https://[^/[:space:]][^[:space:]]*$'; then
  echo "error: A release build requires an https:// CATALOGUE_URL in apps/mobile/.env;" \
    "found \"$catalogue_url\". See docs/release.md." >&2
  exit 1
fi
