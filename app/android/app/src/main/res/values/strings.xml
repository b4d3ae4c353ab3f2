<resources>
  <string name="app_name" translatable="false">ECM</string>
</resources>
