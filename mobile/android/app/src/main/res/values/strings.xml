<resources>
    <string name="app_name">DayByDayTrip</string>
</resources>
