<resources>

    <!-- Since Android 12, the system draws the splash screen from the launcher icon. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>

</resources>
