#!/bin/sh
# An Xcode build phase. It makes a release build use HTTPS only.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

case "${API_URL:-}" in
  https://*) ;;
  *)
    echo "error: API_URL in mobile/.env must start with https://, received '${API_URL:-}'" >&2
    exit 1
    ;;
esac

# These keys let a debug build reach Metro and the local backend over HTTP.
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
for key in NSAppTransportSecurity NSLocalNetworkUsageDescription; do
  if /usr/libexec/PlistBuddy -c "Print :$key" "$info_plist" >/dev/null 2>&1; then
    /usr/libexec/PlistBuddy -c "Delete :$key" "$info_plist"
  fi
done
