<resources>
  <string name="app_name" translatable="false">Strandline</string>
</resources>
