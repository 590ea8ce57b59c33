// Gradle watches neither core/ nor the compiled-in addresses, so it could reuse a stale bundle.
tasks.matching { it.name.endsWith("JsAndAssets") }.configureEach {
    outputs.upToDateWhen { false }
}

// Expo's template signs releases with a public debug key. A release never uses that one.
android {
    signingConfigs {
        release {
            def keystore = System.getenv("ANDROID_KEYSTORE")
            if (keystore) storeFile = new File(keystore)
            storePassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
            keyAlias = System.getenv("ANDROID_KEY_ALIAS")
            keyPassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}
