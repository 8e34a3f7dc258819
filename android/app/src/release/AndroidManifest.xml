<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Stops any dependency's manifest from giving the release build network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
