<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- The system's date and time pickers and the text cursor take this colour. -->
    <item name="colorAccent">@color/accent</item>
    <!-- The app draws its own fields, and AppCompat's underline can crash React Native's. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:windowBackground">@color/page</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/navy</item>
  </style>
</resources>
