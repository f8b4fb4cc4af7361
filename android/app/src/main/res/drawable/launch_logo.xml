<!-- A 128 dp logo on the 288 dp splash canvas, which Android clips to a 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="243"
    android:viewportHeight="243">
    <group
        android:translateX="67.5"
        android:translateY="67.5">
        <path
            android:fillColor="@color/sayleaf_logo_background"
            android:pathData="M26,0h56a26,26 0 0 1 26,26v56a26,26 0 0 1 -26,26h-56a26,26 0 0 1 -26,-26v-56a26,26 0 0 1 26,-26z" />
        <path
            android:fillColor="@color/sayleaf_logo_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/sayleaf_logo_path" />
    </group>
</vector>
