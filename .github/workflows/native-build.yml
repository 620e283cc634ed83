name: Native build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

defaults:
  run:
    shell: bash

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - run: npm run expo -- prebuild --platform android --no-install
      - name: Compile the release APK
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a '-Dorg.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1g'
      - name: Compare the APK's permissions with the expected list
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions \
            android/app/build/outputs/apk/release/app-release.apk |
            grep -v '^app\.tallwide\.camera\.' | grep -oE '^[A-Za-z0-9_.]+' | sort -u |
            diff - <(printf 'android.permission.%s\n' CAMERA READ_EXTERNAL_STORAGE RECORD_AUDIO WAKE_LOCK WRITE_EXTERNAL_STORAGE)
      - uses: actions/upload-artifact@v6
        with:
          name: tallwide-apk
          path: android/app/build/outputs/apk/release/app-release.apk

  ios:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - run: npm ci
      - run: npm run expo -- prebuild --platform ios --no-install
      - run: pod install
        working-directory: ios
      - name: Compile for a device, unsigned
        run: >-
          xcodebuild build -quiet -workspace ios/Tallwide.xcworkspace -scheme Tallwide
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
