#!/usr/bin/env bash
# Tests the platform-free Kotlin core, and checks every Kotlin file and shader. Needs no Android SDK.
# Requires kotlinc, kotlin, ktlint and glslangValidator on PATH, and the JUnit 4 and Gson jars.
set -euo pipefail
cd "$(dirname "$0")/../modules/capture-engine/android"

jar_directory="${JAVA_LIBRARY_DIRECTORY:-/usr/share/java}"
core_package=app.tallwide.captureengine.core
core_path="java/${core_package//.//}"

classpath=''
for jar_name in junit4 hamcrest gson; do
  jar_path="$jar_directory/$jar_name.jar"
  [ -f "$jar_path" ] || { echo "$jar_path is missing; install it or set JAVA_LIBRARY_DIRECTORY" >&2; exit 1; }
  classpath+="${classpath:+:}$jar_path"
done

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative 'src/**/*.kt'
glslangValidator -l src/main/assets/tallwide/*

# React Native builds with Kotlin 2.1, so a newer compiler must not accept newer features.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -classpath "$classpath" -d "$output_directory" \
  "src/main/$core_path" "src/test/$core_path"

test_classes=()
for test_path in "src/test/$core_path"/*Test.kt; do
  test_classes+=("$core_package.$(basename "$test_path" .kt)")
done
kotlin -classpath "$output_directory:$classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
