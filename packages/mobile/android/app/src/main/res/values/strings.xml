<resources>
    <string name="app_name">مقعدي</string>
</resources>
