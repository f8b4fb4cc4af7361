<resources>
    <string name="app_name">Sayleaf</string>
</resources>
