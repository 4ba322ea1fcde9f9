<resources>
    <string name="app_name">Day By Day</string>
</resources>
