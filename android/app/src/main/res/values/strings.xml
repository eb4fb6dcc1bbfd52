<resources>
    <string name="app_name">Mullion</string>
</resources>
