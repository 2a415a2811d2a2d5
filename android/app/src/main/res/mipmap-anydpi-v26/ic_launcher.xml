<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/icon_background" />
  <foreground android:drawable="@drawable/strandline_mark" />
  <monochrome android:drawable="@drawable/strandline_mark" />
</adaptive-icon>
