#!/usr/bin/env bash
# Checks the syntax, style and own references of every Swift file, then tests the platform-free core.
set -euo pipefail
cd "$(dirname "$0")/.."

package_directory=modules/capture-engine/ios

# Type-checks copies that import Foundation alone. That always fails on the platform's names, so
# only the diagnostics that can concern the engine's own declarations count.
check_own_references() {
  local copy_directory=build/swift-references
  local own_errors="cannot find '[a-z]|has no member|argument label|(extra|missing) argument|exhaustive"
  local platform_names="'(k[A-Z]\w+|noErr|autoreleasepool|URL|CGRect|ProcessInfo)'"
  local view_members="'(bounds|clipsToBounds|isUserInteractionEnabled|layer|window)'"

  rm -rf "$copy_directory"
  mkdir -p "$copy_directory"
  for file in "$package_directory"/*/*.swift; do
    [[ $file == */CoreTests/* ]] && continue
    sed -E 's/^import .*/import Foundation/; s/@Field //; s/, Enumerable/, CaseIterable/' "$file" \
      >"$copy_directory/${file##*/}"
  done

  local diagnostics
  diagnostics=$(swiftc -typecheck -wmo -swift-version 5 -diagnostic-style llvm \
    "$copy_directory"/*.swift 2>&1 || true)
  if [[ $diagnostics != *"cannot find 'noErr'"* ]]; then
    echo "swiftc checked no function body: $diagnostics" >&2
    return 1
  fi
  if grep -E "error: .*($own_errors)" <<<"$diagnostics" | grep -Ev "$platform_names|$view_members"; then
    return 1
  fi
}

swiftc -parse -swift-version 5 "$package_directory"/*/*.swift
swift format lint --strict --recursive "$package_directory"
# Foundation declares other names on macOS, where building the app checks every reference.
if [[ $(uname) == Linux ]]; then check_own_references; fi
swift test --package-path "$package_directory" --scratch-path build/swift
