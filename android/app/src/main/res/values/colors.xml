<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#f1f2ee</color>
    <color name="accent">#111410</color>
    <color name="board">#111410</color>
    <bool name="is_light">true</bool>
</resources>
