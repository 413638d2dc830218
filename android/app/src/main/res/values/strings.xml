<resources>
    <string name="app_name">Chalkspot</string>
    <string name="health_privacy_title">Your health data</string>
    <string name="health_privacy_text"><b>How Chalkspot uses your health data</b>\n\nWhile the app is open, Chalkspot reads your daily steps, active calories and exercise minutes for the last 30 days. It writes nothing to Health Connect.\n\nThe daily totals are stored with your member account, to show your goal and your charts. Other members of your gym see your weekly steps, first name and initial only if you join the leaderboard.\n\nHealth data is never included in crash reports or used for advertising.\n\nYou can withdraw access in Health Connect at any time.</string>
</resources>
