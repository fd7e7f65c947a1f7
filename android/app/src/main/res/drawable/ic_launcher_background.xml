<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="#04B6B1"
        android:centerY="0.67"
        android:endColor="#04B6B1"
        android:startColor="#2DD4CF" />
</shape>
