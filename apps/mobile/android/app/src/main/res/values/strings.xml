<resources>
    <string name="app_name">Akson</string>
</resources>
