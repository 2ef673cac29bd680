<resources>
    <string name="app_name">Nearbrush</string>
</resources>
