<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <!-- Shows behind the system bars where the WebView is too old to draw there. It must be a plain colour. -->
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/is_light</item>
        <!-- The WebView answers prefers-color-scheme from this. -->
        <item name="android:isLightTheme" tools:targetApi="29">@bool/is_light</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <!-- Capacitor switches to the theme of this name before it creates the WebView. -->
    <style name="AppTheme.NoActionBar" parent="AppTheme" />

    <style name="AppTheme.NoActionBarLaunch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/ground</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_mark</item>
        <item name="postSplashScreenTheme">@style/AppTheme.NoActionBar</item>
        <item name="android:windowLightStatusBar">@bool/is_light</item>
    </style>
</resources>
