#!/usr/bin/env bash
# Checks the syntax and style of every Swift file, then tests the platform-free core.
set -euo pipefail
cd "$(dirname "$0")/.."

package_directory=modules/capture-engine/ios

swiftc -parse -swift-version 5 "$package_directory"/*/*.swift
swift format lint --strict --recursive "$package_directory"
swift test --package-path "$package_directory" --scratch-path build/swift
