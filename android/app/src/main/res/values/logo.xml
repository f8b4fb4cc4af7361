<resources>
    <!-- The leaf of assets/logo.svg. With fillType="evenOdd" its four bars are transparent. -->
    <string name="sayleaf_logo_path" translatable="false">M24,84V54c0,-16.6 13.4,-30 30,-30h30v30c0,16.6 -13.4,30 -30,30z M36.25,55a2.75,2.75 0 0 1 5.5,0v8a2.75,2.75 0 0 1 -5.5,0z M46.25,44a2.75,2.75 0 0 1 5.5,0v24a2.75,2.75 0 0 1 -5.5,0z M56.25,39a2.75,2.75 0 0 1 5.5,0v26a2.75,2.75 0 0 1 -5.5,0z M66.25,45a2.75,2.75 0 0 1 5.5,0v9a2.75,2.75 0 0 1 -5.5,0z</string>
</resources>
