<resources>
  <color name="icon_background">#08639A</color>
  <color name="splashscreen_background">#08639A</color>
  <color name="primary">#08639A</color>
  <color name="window_background">#F3F7FA</color>
</resources>
