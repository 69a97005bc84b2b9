// The same two fixes in the layout of each logger. All values are made up.

export const START_TIME_MS = Date.UTC(2026, 5, 14, 9, 30, 0, 250);

export const APP_CSV = `t,lat,lon,speedKmh,accuracyM,headingDeg
1781429400250,50.35,6.95,144,4.5,90.5
1781429401250,50.3501,6.9505,180,4.5,91
`;

export const RACECHRONO_CSV = `This file is created using RaceChrono Pro.
Format,3
Session title,"Wet, then dry"
Track name,"Nordschleife"

timestamp,lap_number,bearing,speed,latitude,longitude,speed,speed
unix time,,deg,m/s,deg,deg,m/s,m/s
,,100: gps,200: obd,100: gps,100: gps,100: gps,calc
1781429400.25,1,90.5,11,50.35,6.95,40,12
1781429401.25,1,91,11,50.3501,6.9505,50,12
`.replaceAll('\n', '\r\n');

export const TRACKADDICT_CSV = `# RaceRender Data: TrackAddict
# End Point: 50.3, 6.9  @ -1.00 deg
"Time","UTC Time","GPS_Update","Latitude","Longitude","Vehicle Speed (mph) *OBD","Speed (MPH)","Heading","Accuracy (m)"
0.000,1781429400.250,1,50.35,6.95,7,89.477,90.5,4.5
0.500,1781429400.750,0,50.35,6.95,7,89.477,90.5,4.5
# Lap 0: 00:00:00.700
1.000,1781429401.250,1,50.3501,6.9505,7,111.847,91,4.5
# Session End
`;

export const RACEBOX_CSV = `Record,Time,Latitude,Longitude,Altitude,Speed,Lap
1,2026-06-14T09:30:00.250Z,50.35,6.95,600,144,0
2,2026-06-14T09:30:01.250Z,50.3501,6.9505,600,180,0
`;

export const VBO = `File created on 14/06/2026 at 09:25:00

[header]
satellites
time
latitude
longitude
velocity kmh

[session data]
name Sunday run

[column names]
sats time lat long velocity

[data]
012 093000.25 +3021.000000 -00417.000000 144.000
012 093001.25 +3021.006000 -00417.030000 180.000
`.replaceAll('\n', '\r\n');

export const GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="1" lon="2"><name>Start</name></wpt>
<trk><name>Gr&#252;ne H&#xF6;lle &amp; back</name><trkseg>
<trkpt lat="50.35" lon="6.95"><time>2026-06-14T09:30:00.250Z</time><speed>40</speed></trkpt>
<trkpt lat="50.3501" lon="6.9505"><time>2026-06-14T09:30:01.250Z</time><speed>50</speed></trkpt>
</trkseg></trk></gpx>
`;

export const SAMPLE_FILES = {
  APP_CSV,
  RACECHRONO_CSV,
  TRACKADDICT_CSV,
  RACEBOX_CSV,
  VBO,
  GPX,
};

export const HOSTILE_NAME = '=1+1 <b>&"/..';
