<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee resolves these resources by name at run time, so the resource shrinker finds no reference to them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/adhan,@raw/beep,@drawable/ic_notification" />
