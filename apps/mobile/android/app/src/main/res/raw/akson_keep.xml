<?xml version="1.0" encoding="utf-8"?>
<!-- Clips are looked up by name at run time, so a resource shrinker would consider them unused. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/*" />
