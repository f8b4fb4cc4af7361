<resources>
    <style name="Theme.Sayleaf" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/sayleaf_primary</item>
        <item name="colorPrimary">@color/sayleaf_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@color/sayleaf_background</item>
        <item name="android:windowLightNavigationBar">@bool/sayleaf_is_light_theme</item>
        <item name="android:windowLightStatusBar">@bool/sayleaf_is_light_theme</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/sayleaf_background</item>
        <item name="android:windowSplashScreenBehavior">icon_preferred</item>
    </style>
</resources>
