<!-- A launcher shows the central 72 dp of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="162"
    android:viewportHeight="162">
    <group
        android:translateX="27"
        android:translateY="27">
        <path
            android:fillColor="@color/sayleaf_logo_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/sayleaf_logo_path" />
    </group>
</vector>
