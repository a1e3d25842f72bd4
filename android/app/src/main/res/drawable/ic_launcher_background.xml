<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#17213A" android:endColor="#0B0E14" />
</shape>
