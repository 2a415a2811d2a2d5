<resources>
  <color name="splashscreen_background">#0C2B40</color>
  <color name="primary">#7CCBF5</color>
  <color name="window_background">#09131A</color>
</resources>
