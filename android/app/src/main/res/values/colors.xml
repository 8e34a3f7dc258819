<resources>
    <color name="primary">#183D72</color>
</resources>
