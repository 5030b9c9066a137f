#!/bin/bash
# An Xcode build phase: writes the version and the DAYFOLD_* variables into the built Info.plist.
set -euo pipefail

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
api_url="${DAYFOLD_API_URL:-}"
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
elif [[ "$api_url" != https://?* ]]; then
  echo "error: DAYFOLD_API_URL must be an HTTPS URL in a release build, got \"$api_url\"" >&2
  exit 1
fi

plutil -replace CFBundleShortVersionString -string "$version" "$plist_path"
plutil -replace CFBundleVersion -string "${DAYFOLD_BUILD_NUMBER:-1}" "$plist_path"
plutil -replace DayfoldApiUrl -string "${api_url%/}" "$plist_path"
plutil -replace bugsnag.apiKey -string "${DAYFOLD_BUGSNAG_API_KEY:-}" "$plist_path"
