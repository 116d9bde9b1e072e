10-036:
  articles:
    5237/67: c7548ba33361fa61
    5237/66: 8dbb78950f1b5611
  sheet: 4c27417015a57800
  solvedBy: [model-audit-c6]
  item: f2f34f53e8d0a7ad
  readBy: model-audit-c6
  readOn: 2027-01-09
10-037:
  articles:
    5237/73: 80b01efd5d83168a
  amended:
    5237/73: 2024-11-07
  sheet: eb61377783c39cbd
  solvedBy: [model-audit-a5]
  item: 1a92885e06d855b7
  readBy: model-audit-a5
  readOn: 2027-01-09
10-038:
  articles:
    5237/75: d9f1208192333854
    5237/73: 80b01efd5d83168a
    5271/253: d48f3d241f00f1e3
    5237/125: 6f459c3d915341d2
  amended:
    5237/75: 2025-12-24
    5237/73: 2024-11-07
    5271/253: 2026-08-08
  sheet: 52442082eee60d0f
  solvedBy: [model-15a]
  item: d6f8a73f9a0170a9
  readBy: model-m5
  readOn: 2027-01-09
10-089:
  articles:
    5237/64: ac992ecbe3bc190c
  sheet: d10ee4e8e35c4374
  solvedBy: [model-r14]
  item: 63863bae687a6889
  readBy: model-r14
  readOn: 2027-01-09
10-090:
  articles:
    5237/65: afe027cd238f1bd4
    5237/74: 4ca8900327fc9121
  sheet: ef12ca514bd4ca8f
  solvedBy: [model-r14]
  item: 58cd557005726b72
  readBy: model-r14
  readOn: 2027-01-09
10-091:
  articles:
    5237/71: ae8d9ba02a75b677
    5237/68: a944658e53aca8d8
  sheet: e5038b0c2e9c619b
  solvedBy: [model-r14]
  item: 5fa254f3451b12a7
  readBy: model-r14
  readOn: 2027-01-09
10-d04:
  articles:
    5237/73: 80b01efd5d83168a
  amended:
    5237/73: 2024-11-07
  item: 9a23b08846c0d9f8
  readBy: model-audit-a5
  readOn: 2027-01-09
10-d05:
  articles:
    5237/73: 80b01efd5d83168a
  amended:
    5237/73: 2024-11-07
  item: 6ac7d61c6ac7d729
  readBy: model-audit-a5
  readOn: 2027-01-09
10-d06:
  articles:
    5237/66: 8dbb78950f1b5611
    5237/67: c7548ba33361fa61
  item: 873211b861bf4eb2
  readBy: model-m5
  readOn: 2027-01-09
10-d07:
  articles:
    5237/66: 8dbb78950f1b5611
    5237/94: 20af0d0960adc0f1
  item: eb209f47a700230f
  readBy: model-15b
  readOn: 2027-01-08
10-d08:
  articles:
    5237/66: 8dbb78950f1b5611
    5237/67: c7548ba33361fa61
    5237/76: a4e4cfd1b8f9404d
    5237/77: cfddf1b80eb6c1dc
  item: c308c5b7e26cd483
  readBy: model-15b
  readOn: 2027-01-08
10-d09:
  articles:
    5237/68: a944658e53aca8d8
  item: 8cbdb16accf37663
  readBy: model-15b
  readOn: 2027-01-08
10-d10:
  articles:
    5237/75: d9f1208192333854
  amended:
    5237/75: 2025-12-24
  item: fc89771bd12369db
  readBy: model-15b
  readOn: 2027-01-08
10-q15:
  articles:
    5237/67: c7548ba33361fa61
    5237/72: 175f3495ddf949a3
  item: 8c1d5b91968da156
  readBy: model-audit-a5
  readOn: 2027-01-09
10-q16:
  articles:
    5237/73: 80b01efd5d83168a
    5237/74: 4ca8900327fc9121
  amended:
    5237/73: 2024-11-07
  item: f4db831e6cd1e7c2
  readBy: model-15b
  readOn: 2027-01-08
10-q28:
  articles:
    5237/75: d9f1208192333854
    5237/125: 6f459c3d915341d2
    5271/253: d48f3d241f00f1e3
    5271/Geçici 8: e36b1655a40a2500
  amended:
    5237/75: 2025-12-24
    5271/253: 2026-08-08
    5271/Geçici 8: 2025-12-24
  item: e8cfee2a3077dd06
  readBy: model-s14
  readOn: 2027-01-09
10-q29:
  articles:
    5237/73: 80b01efd5d83168a
    5271/Geçici 7: c7becb4fd60cafb8
  amended:
    5237/73: 2024-11-07
    5271/Geçici 7: 2025-03-27
  item: cbb9199f6ae0c71e
  readBy: model-ch2
  readOn: 2027-01-09
