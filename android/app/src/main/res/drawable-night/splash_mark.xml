<?xml version="1.0" encoding="utf-8"?>
<!-- Made by tools/native/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:pivotX="60" android:pivotY="60" android:scaleX="0.42" android:scaleY="0.42">
        <path android:fillColor="#ccf52b" android:pathData="M8 33L26 25C37 13 53 9 68 12C87 16 101 29 106 46L66 39C57 37.5 53 44 57 51L61 58C64 63 68 66 74 68L112 80L111 89L95 108L25 86Q20.5 81.5 17.9 76L49 85.8L55 80.6L15 68Q14 64 13.8 60L37 67.3L43 62.1L13.9 53Q14.4 48 16 43ZM67 45.3L107.7 52.4C109.5 59 110.8 66 111.4 73.4L76 62.2C71 60.6 68.5 58.5 66.3 54.8L63 49C61.5 46.3 63.5 44.7 67 45.3Z" />
    </group>
</vector>
