<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#0b0d0b</color>
    <color name="accent">#ccf52b</color>
    <bool name="is_light">false</bool>
</resources>
