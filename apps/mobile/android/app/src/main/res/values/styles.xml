<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/akson_background</item>
        <item name="colorAccent">@color/akson_accent</item>
        <!-- React Native measures text by advances. Wrapping by ink bounds hides the end of a word
             whose Thai marks overhang. -->
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/akson_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
