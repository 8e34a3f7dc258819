<resources>
    <string name="app_name">Quoin</string>
</resources>
