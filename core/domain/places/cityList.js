// A line with # gives the country's code and name and the zone of the cities beneath it. Those have a name,
// latitude, longitude and any other names to search by. The countries where most Turks live come first.
// Cities are from GeoNames (CC BY 4.0), zones from timezone-boundary-builder (ODbL), and countries' names from
// CLDR (Unicode licence). The cities' Turkish names are model-written.
export const CITY_LIST = `#DE,Almanya,Europe/Berlin
Berlin,52.5244,13.4105
Hamburg,53.5507,9.993
München,48.1374,11.5755,Münih,Munich
Köln,50.9333,6.95
Frankfurt am Main,50.1155,8.6842
Essen,51.4566,7.0123
Stuttgart,48.7823,9.177
Dortmund,51.5149,7.466
Düsseldorf,51.2217,6.7762
Bremen,53.0758,8.8072
Hannover,52.3705,9.7332
Leipzig,51.3396,12.3713
Duisburg,51.4325,6.7652
Nürnberg,49.4542,11.0775
Dresden,51.0509,13.7383
Bochum,51.4817,7.2165
Wuppertal,51.2563,7.1482
Bielefeld,52.0333,8.5333
Bonn,50.7344,7.0955
Mannheim,49.4891,8.4669
Karlsruhe,49.0094,8.4044
Wiesbaden,50.0826,8.2493
Münster,51.9624,7.6257
Gelsenkirchen,51.5051,7.0965
Aachen,50.7766,6.0834
Mönchengladbach,51.1854,6.4417
Augsburg,48.3715,10.8985
Chemnitz,50.8357,12.9292
Braunschweig,52.2659,10.5267
Krefeld,51.3364,6.5538
Halle (Saale),51.4816,11.9795
Kiel,54.3213,10.1349
Magdeburg,52.1277,11.6292
Oberhausen,51.4781,6.8625
Freiburg,47.9959,7.8522
Lübeck,53.8689,10.6873
Erfurt,50.9787,11.0328
Hagen,51.3608,7.4717
Rostock,54.0887,12.1405
Kassel,51.3167,9.5
Hamm,51.6803,7.8209
Mainz,49.9842,8.2791
Saarbrücken,49.2326,7.0098
Herne,51.5388,7.2257
Mülheim,51.4322,6.8797
Osnabrück,52.2726,8.0498
Solingen,51.1734,7.0845
Ludwigshafen am Rhein,49.4812,8.4464
Leverkusen,51.0303,6.9843
Oldenburg,53.1412,8.2147
Neuss,51.1981,6.685
Potsdam,52.3989,13.0657
Heidelberg,49.4077,8.6908
Paderborn,51.7191,8.7544
Darmstadt,49.8717,8.6503
Würzburg,49.7939,9.9512
Regensburg,49.0151,12.1016
Wolfsburg,52.4245,10.7815
Recklinghausen,51.6138,7.1974
Göttingen,51.5344,9.9323
Heilbronn,49.1399,9.2205
Ingolstadt,48.7651,11.4237
Ulm,48.3984,9.9916
Bottrop,51.5239,6.9285
Pforzheim,48.8844,8.6989
Offenbach,50.1006,8.7665
Bremerhaven,53.5361,8.593
Remscheid,51.1798,7.1925
Reutlingen,48.4914,9.2043
Fürth,49.4759,10.9886
Moers,51.4534,6.6326
Koblenz,50.3536,7.5788
Siegen,50.8748,8.0243
Bergisch Gladbach,50.9856,7.133
Jena,50.9288,11.5899
Gera,50.8803,12.0819
Hildesheim,52.1508,9.9511
Erlangen,49.591,11.0078
Witten,51.4436,7.3526
Salzgitter,52.157,10.4154
Trier,49.7557,6.6394
Zwickau,50.7272,12.4884
Kaiserslautern,49.443,7.7716
Iserlohn,51.3755,7.7028
Schwerin,53.6294,11.4132
Gütersloh,51.9069,8.3785
Düren,50.8043,6.493
Esslingen,48.7396,9.3047
Ratingen,51.2972,6.8493
Marl,51.6567,7.0904
Lünen,51.6163,7.5287
Hanau am Main,50.1342,8.9142
Velbert,51.3354,7.0435
Ludwigsburg,48.8973,9.1916
Flensburg,54.7843,9.4396
Cottbus,51.7577,14.3289
Wilhelmshaven,53.53,8.1125
Tübingen,48.5227,9.0522
Minden,52.2895,8.9146
Villingen-Schwenningen,48.0623,8.4936
Konstanz,47.6603,9.1758
Worms,49.6328,8.3592
Dorsten,51.6617,6.9651
Lüdenscheid,51.2198,7.6273
Marburg an der Lahn,50.809,8.7707
Neumünster,54.0748,9.9819
Castrop-Rauxel,51.5566,7.3116
Dessau,51.8386,12.2455
Gladbeck,51.5708,6.9859
Arnsberg,51.3833,8.0833
Rheine,52.2851,7.4405
Viersen,51.2544,6.3944
Delmenhorst,53.0511,8.6309
Bayreuth,49.9478,11.5789
Troisdorf,50.809,7.1497
Gießen,50.5873,8.6755
Bocholt,51.8388,6.6153
Detmold,51.9385,8.8732
Norderstedt,53.6859,9.9804
Lüneburg,53.2509,10.4141
Celle,52.6226,10.0805
Dinslaken,51.5623,6.7434
Bamberg,49.8987,10.9007
Aschaffenburg,49.977,9.1521
Neubrandenburg,53.5641,13.2753
Lippstadt,51.6737,8.3448
Aalen,48.8378,10.0933
Neuwied,50.4336,7.4706
Unna,51.538,7.6897
Plauen,50.4973,12.1378
Herten,51.5964,7.1439
Herford,52.1146,8.6734
Grevenbroich,51.091,6.5827
Weimar,50.9803,11.329
Kerpen,50.8699,6.6969
Fulda,50.5516,9.6752
Dormagen,51.0968,6.8317
Bergheim,50.9557,6.6399
Garbsen,52.4137,9.5899
Wesel,51.6669,6.6204
Kempten (Allgäu),47.7267,10.3139
Schwäbisch Gmünd,48.7995,9.7981
Sindelfingen,48.7,9.0167
Landshut,48.5296,12.1618
Rosenheim,47.8564,12.1225
Brandenburg an der Havel,52.4167,12.55
Rüsselsheim,49.9896,8.4225
Langenfeld,51.1082,6.9483
Offenburg,48.4738,7.945
Stralsund,54.3091,13.0818
Stolberg,50.7737,6.226
Hameln,52.104,9.3562
Menden,51.4434,7.7782
Friedrichshafen,47.6569,9.4755
Göppingen,48.7035,9.6521
Görlitz,51.1552,14.9885
Hattingen,51.3989,7.1856
Hilden,51.1682,6.9309
Sankt Augustin,50.7754,7.197
Eschweiler,50.8185,6.2718
Ahlen,51.7634,7.8887
Bad Salzuflen,52.0862,8.7443
Euskirchen,50.6606,6.7872
Meerbusch,51.2527,6.6881
Wolfenbüttel,52.1644,10.541
Hürth,50.8708,6.8676
Baden-Baden,48.7606,8.2398
Schweinfurt,50.0494,10.2218
Neustadt,49.3501,8.1389
Pulheim,50.9997,6.8063
Gummersbach,51.0261,7.5647
Waiblingen,48.8324,9.3164
Nordhorn,52.4308,7.0683
Greifswald,54.0931,13.3879
Cuxhaven,53.8683,8.699
Wetzlar,50.5611,8.5049
Bergkamen,51.6163,7.6445
Bad Homburg vor der Höhe,50.2268,8.6182
Willich,51.2637,6.5473
Frankfurt (Oder),52.3471,14.5506
Emden,53.3674,7.2078
Neu-Ulm,48.3928,10.0111
Lingen,52.5214,7.3185
Erftstadt,50.8148,6.7939
Neubrück,51.1343,6.6386
Ibbenbüren,52.2796,7.7146
Passau,48.5665,13.4312
Langenhagen,52.4476,9.7374
Schwerte,51.4439,7.5675
Speyer,49.3208,8.4311
Heidenheim an der Brenz,48.678,10.1516
Peine,52.3193,10.2352
Neunkirchen,49.3445,7.1805
Bad Oeynhausen,52.207,8.8036
Hof,50.313,11.9126
Kleve,51.7883,6.1387
Ravensburg,47.782,9.6106
Frechen,50.9149,6.8118
Elmshorn,53.754,9.6534
Bornheim,50.7631,6.9909
Soest,51.5756,8.1062
Rastatt,48.8585,8.2096
Erkrath,51.2223,6.9083
Dülmen,51.8315,7.2808
Frankenthal,49.5341,8.3536
Herzogenrath,50.8687,6.0932
Lörrach,47.615,7.6646
Albstadt,48.2164,9.026
Gotha,50.9482,10.7019
Melle,52.202,8.3383
Alsdorf,50.8767,6.164
Böblingen,48.6821,9.0117
Gronau,52.211,7.0224
Rheda-Wiedenbrück,51.8497,8.3002
Neustadt am Rübenberge,52.5046,9.4587
Kamen,51.5923,7.6638
Leonberg,48.8,9.0167
Singen,47.7593,8.8403
Stade,53.5934,9.4763
Hennef,50.7756,7.2831
Bünde,52.1984,8.5864
Wismar,53.8931,11.4529
Amberg,49.4429,11.8627
Erkelenz,51.0795,6.3153
Homburg,49.3264,7.3387
Straubing,48.8813,12.5739
Halle Neustadt,51.4792,11.9161
Brühl,50.8293,6.905
Fellbach,48.8091,9.277
Lehrte,52.3719,9.9792
Nordhausen,51.5018,10.7957
Lahr,48.3404,7.8689
Eisenach,50.9807,10.3152
Hoyerswerda,51.4379,14.2355
Freiberg,50.9109,13.3388
Pirmasens,49.2015,7.6053
Goslar,51.9042,10.4277
Filderstadt,48.657,9.2205
Suhl,50.6091,10.694
Weinheim,49.5489,8.667
Rodgau,50.0263,8.8859
Bad Kreuznach,49.8414,7.8671
Monheim am Rhein,51.0916,6.8922
Gifhorn,52.4777,10.5511
Bruchsal,49.1243,8.598
Rottenburg,48.4763,8.9353
Freising,48.4035,11.7488
Weiden,49.6768,12.1561
Kaufbeuren,47.8824,10.6219
Oberursel,50.2073,8.5775
Nettetal,51.3167,6.2833
Kaarst,51.2293,6.6188
Wunstorf,52.4238,9.4359
Eberswalde,52.8349,13.8195
Bautzen,51.1803,14.4349
Lemgo,52.0279,8.899
Coburg,50.2594,10.9638
Bietigheim-Bissingen,48.9441,9.1175
Landau in der Pfalz,49.1984,8.1169
Heinsberg,51.0636,6.0998
Seevetal,53.4,9.9667
Königswinter,50.6838,7.1867
Memmingen,47.9837,10.1853
Völklingen,49.2516,6.8587
Borken,51.8438,6.8577
Oranienburg,52.7558,13.242
Pinneberg,53.6673,9.7894
Dreieich,50.02,8.6961
Pirna,50.9584,13.937
Aurich,53.4692,7.4823
Nürtingen,48.6257,9.342
Kirchheim unter Teck,48.6468,9.4538
Laatzen,52.3151,9.7974
Hückelhoven,51.0555,6.2266
Dachau,48.26,11.434
Halberstadt,51.8956,11.0562
Schorndorf,48.8054,9.5272
Neumarkt in der Oberpfalz,49.2803,11.4628
Mettmann,51.2504,6.9754
Löhne,52.1885,8.6922
Kamp-Lintfort,51.5047,6.5459
Bensheim,49.6837,8.6184
Siegburg,50.8002,7.2077
Freital,51.0017,13.6488
Ettlingen,48.9409,8.4076
Voerde,51.597,6.6863
Warendorf,51.9511,7.9876
Sankt Ingbert,49.277,7.1167
Altenburg,50.9876,12.4368
Schwabach,49.3305,11.0235
Saarlouis,49.3137,6.7515
Maintal,50.15,8.8333
Buxtehude,53.4672,9.6864
Ahaus,52.0794,7.0134
Mühlhausen,51.209,10.4527
Schwedt (Oder),53.0596,14.2815
Beckum,51.7557,8.0407
Haltern am See,51.743,7.1816
Hofheim am Taunus,50.0902,8.4493
Stendal,52.6069,11.8587
Hemer,51.3871,7.7702
Falkensee,52.5601,13.0927
Buchholz in der Nordheide,53.3264,9.8681
Riesa,51.3078,13.2917
Würselen,50.8181,6.1347
Germering,48.1339,11.3765
Wermelskirchen,51.1397,7.2158
Leinfelden-Echterdingen,48.6941,9.1681
Coesfeld,51.9435,7.1681
Schwäbisch Hall,49.1113,9.7391
Niederkassel,50.815,7.0378
Porta Westfalica,52.2296,8.9161
Datteln,51.656,7.3453
Kempen,51.3643,6.4186
Lage,51.9922,8.793
Backnang,48.9474,9.4372
Wesseling,50.8271,6.9747
Emsdetten,52.1734,7.5278
Langen,49.9896,8.6685
Neu Isenburg,50.0483,8.6941
Zweibrücken,49.2469,7.3698
Sinsheim,49.2529,8.8787
Greven,52.0936,7.594
Uelzen,52.9657,10.5611
Bernau bei Berlin,52.6798,13.5871
Tuttlingen,47.9846,8.8177
Merseburg,51.3548,11.9892
Steinfurt,52.1504,7.3366
Wernigerode,51.8365,10.7822
Balingen,48.2752,8.8546
Schönebeck,52.0168,11.7307
Meppen,52.6906,7.291
Papenburg,53.0774,7.4044
Geldern,51.5191,6.3236
Kehl,48.573,7.8152
Jülich,50.9215,6.3627
Leer,53.2316,7.461
Limburg an der Lahn,50.3836,8.0503
Goch,51.6787,6.1589
Ostfildern,48.727,9.2495
Fürstenwalde,52.3607,14.0618
Fürstenfeldbruck,48.179,11.2547
Erding,48.306,11.9069
Korschenbroich,51.1914,6.5135
Dietzenbach,50.0098,8.7778
Itzehoe,53.921,9.5153
Seelze,52.3963,9.5973
Mörfelden-Walldorf,49.9947,8.5836
Höxter,51.775,9.3816
Gevelsberg,51.3197,7.3392
Winsen,53.3575,10.2128
Radebeul,51.1065,13.6605
Nienburg,52.6461,9.2209
Viernheim,49.5403,8.5782
Ennepetal,51.2985,7.3629
Georgsmarienhütte,52.203,8.0448
Rheinfelden,47.5601,7.7871
Königs Wusterhausen,52.3014,13.633
Stuhr,53.0333,8.75
Biberach an der Riß,48.0934,9.7905
Crailsheim,49.1344,10.0719
Meschede,51.3502,8.2833
Rheinberg,51.5465,6.5953
Werl,51.5549,7.914
Bernburg,51.7946,11.7401
Eisenhüttenstadt,52.15,14.65
Wedel,53.5837,9.6983
Neuruppin,52.9282,12.8031
Ansbach,49.3048,10.5931
Kreuztal,50.9678,7.9885
Lampertheim,49.5979,8.4725
Idar-Oberstein,49.7144,7.3078
Osterholz-Scharmbeck,53.227,8.7953
Bramsche,52.4088,7.9729
Lohmar,50.8387,7.214
Herrenberg,48.5952,8.8665
Güstrow,53.7972,12.1734
Cloppenburg,52.8475,8.045
Ganderkesee,53.0333,8.5333
Merzig,49.4433,6.6387
Deggendorf,48.8409,12.9607
Kornwestheim,48.8616,9.1857
Northeim,51.7066,10
Werne,51.6645,7.6342
Bad Vilbel,50.1787,8.7376
Bad Hersfeld,50.872,9.7089
Forchheim,49.7175,11.0588
Oer-Erkenschwick,51.642,7.2645
Tönisvorst,51.3209,6.4941
Bad Nauheim,50.3646,8.7386
Schwelm,51.2863,7.2939
Waltrop,51.6213,7.4024
Burgdorf,52.4463,10.0064
Ahrensburg,53.6752,10.2259
Radolfzell,47.7419,8.971
Achim,53.0142,9.0263
Wittenberg,51.8661,12.6497
Delbrück,51.765,8.5622
Springe,52.2084,9.5542
Weißenfels,51.2015,11.9684
Vechta,52.7263,8.286
Naumburg,51.1499,11.8098
Wegberg,51.1422,6.2844
Sundern,51.3281,8.0037
Andernach,50.4311,7.4043
Weil am Rhein,47.5933,7.6208
Taunusstein,50.1499,8.1521
Gaggenau,48.8,8.3333
Geesthacht,53.4357,10.3779
Zeitz,51.0496,12.1369
Haan,51.1938,7.0133
Oelde,51.8289,8.1472
Emmerich,51.8393,6.2479
Bühl,48.6968,8.1352
Friedberg,48.3569,10.9846
Wetter (Ruhr),51.3875,7.3928
Senftenberg,51.5252,14.0016
Vaihingen an der Enz,48.9356,8.9604
Köthen,51.7518,11.9709
Rietberg,51.8092,8.4284
Warstein,51.4449,8.3485
Meissen,51.1616,13.4737
Neuburg an der Donau,48.7322,11.1871
Geilenkirchen,50.9674,6.1176
Rendsburg,54.3066,9.6631
Schwandorf in Bayern,49.3253,12.1098
Plettenberg,51.2095,7.8726
Baunatal,51.2518,9.4075
Bretten,49.0369,8.7074
Lennestadt,51.1172,8.0671
Kevelaer,51.5824,6.246
Saalfeld,50.6483,11.3654
Geislingen an der Steige,48.6242,9.8274
Einbeck,51.8202,9.8696
Rinteln,52.186,9.0792
Baesweiler,50.9096,6.1887
Bad Neuenahr-Ahrweiler,50.5432,7.1113
Winnenden,48.8756,9.3982
Nordenham,53.4861,8.4809
Heiligenhaus,51.3266,6.9711
Kulmbach,50.1007,11.4503
Bad Zwischenahn,53.1833,8
Selm,51.6969,7.4681
Mechernich,50.593,6.6522
Leichlingen,51.1063,7.0187
Königsbrunn,48.2751,10.8918
Hamminkeln,51.7326,6.5903
Neckarsulm,49.1891,9.2253
Emmendingen,48.121,7.8536
Overath,50.9327,7.2839
Leimen,49.3474,8.6873
Rathenow,52.6066,12.337
Petershagen,52.3751,8.9654
Limbach-Oberfrohna,50.8588,12.7616
Ilmenau,50.6832,10.9186
Wangen,47.6895,9.8325
Brilon,51.3946,8.5715
Landsberg am Lech,48.0482,10.8828
Verden,52.9234,9.2349
Sankt Wendel,49.4663,7.1681
Rösrath,50.8956,7.1818
Kelkheim (Taunus),50.137,8.4502
Strausberg,52.5786,13.8874
Mühlheim am Main,50.1167,8.8333
Glauchau,50.8199,12.5449
Lauf an der Pegnitz,49.5139,11.2825
Sprockhövel,51.3467,7.2434
Espelkamp,52.3825,8.6213
Mühlacker,48.9475,8.8368
Lübbecke,52.307,8.6142
Wiehl,50.9495,7.5506
Rheinbach,50.6256,6.9491
Weinstadt-Endersbach,48.8131,9.3639
Schmallenberg,51.1547,8.2851
Hennigsdorf,52.636,13.2042
Ehingen,48.2826,9.7275
Garmisch-Partenkirchen,47.4921,11.0958
Horb am Neckar,48.4442,8.6913
Zittau,50.8977,14.8076
Zirndorf,49.4424,10.9541
Olpe,51.029,7.8514
Arnstadt,50.8405,10.952
Wiesloch,49.295,8.6985
Herdecke,51.4,7.4358
Unterschleißheim,48.2804,11.5768
Übach-Palenberg,50.9177,6.1234
Meckenheim,50.6239,7.0294
Helmstedt,52.2279,11.0099
Rottweil,48.1678,8.6272
Rudolstadt,50.7204,11.3405
Heppenheim an der Bergstrasse,49.6414,8.6321
Bad Honnef,50.6434,7.2278
Griesheim,49.8608,8.5725
Ellwangen,48.9616,10.1317
Reinbek,53.517,10.2488
Wolfen,51.6612,12.2687
Varel,53.3969,8.1362
Netphen,50.9167,8.1
Butzbach,50.434,8.6712
Lohne,52.6662,8.2375
Mosbach,49.3536,9.1511
Norden,53.5955,7.2064
Pfungstadt,49.8056,8.6031
Roth,49.2476,11.0911
Hannoversch Münden,51.4151,9.6505
Hattersheim,50.0691,8.4863
Ingelheim am Rhein,49.9708,8.0588
Delitzsch,51.5255,12.3428
Burg bei Magdeburg,52.2715,11.8549
Bedburg,50.9926,6.5713
Aschersleben,51.7574,11.4608
Wertheim,49.759,9.5085
Apolda,51.0262,11.5164
Attendorn,51.1264,7.9033
Waldkraiburg,48.2085,12.3989
Bingen am Rhein,49.9667,7.8992
Salzkotten,51.6717,8.6009
Lindau,47.5461,9.6843
Korbach,51.2756,8.873
Achern,48.6311,8.0761
Dillenburg,50.7411,8.287
Obertshausen,50.0714,8.8512
Walsrode,52.8615,9.5926
Friedrichsdorf,50.2496,8.6428
Werdau,50.736,12.3753
Eisleben Lutherstadt,51.5275,11.5483
Bad Oldesloe,53.8117,10.3742
Warburg,51.4901,9.1464
Syke,52.9134,8.8221
Weiterstadt,49.9039,8.5887
Harsewinkel,51.9622,8.2277
Wallenhorst,52.35,8.0167
Ludwigsfelde,52.3032,13.254
Ditzingen,48.8267,9.067
Greiz,50.6578,12.1992
Schleswig,54.5216,9.5586
Radevormwald,51.2022,7.3603
Lüdinghausen,51.7683,7.4438
Verl,51.8833,8.5167
Markkleeberg,51.2755,12.3691
Olching,48.2,11.3333
Sonneberg,50.3592,11.1746
Freudenstadt,48.4669,8.4137
Weingarten,47.8101,9.6386
Calw,48.7142,8.7403
Wipperfürth,51.1161,7.3986
Groß-Gerau,49.9214,8.4825
Ronnenberg,52.3194,9.6554
Eckernförde,54.4685,9.8382
Geretsried,47.8578,11.4805
Sangerhausen,51.4722,11.2953
Herzogenaurach,49.568,10.8857
Blieskastel,49.2372,7.2562
Pfaffenhofen an der Ilm,48.5305,11.505
Annaberg-Buchholz,50.5795,13.0063
Starnberg,48.0019,11.3442
Stadthagen,52.3233,9.2031
Sehnde,52.3139,9.9682
Opladen,51.0686,7.0039
Fröndenberg,51.4756,7.7695
Staßfurt,51.8519,11.5851
Bad Harzburg,51.8827,10.5616
Nagold,48.5498,8.7237
Duderstadt,51.5131,10.2595
Forst,51.7354,14.6397
Quedlinburg,51.7884,11.1501
Idstein,50.2177,8.2668
Öhringen,49.1988,9.5072
Lindlar,51.0196,7.3776
Lengerich,52.1866,7.8604
Isernhagen Farster Bauerschaft,52.4709,9.8418
Schwetzingen,49.3822,8.5823
Jüchen,51.1,6.5
Haren,52.7926,7.2414
Rees,51.7626,6.3978
Reichenbach/Vogtland,50.6228,12.3034
Bad Mergentheim,49.4925,9.7736
Crimmitschau,50.8164,12.3904
Vreden,52.0379,6.828
Waldshut-Tiengen,47.6232,8.2172
Werder,52.3787,12.934
Leutkirch,47.8267,10.0205
Wülfrath,51.282,7.0382
Coswig,51.132,13.5831
Neustrelitz,53.3613,13.0729
Senden,48.3244,10.0444
Büren,51.5511,8.5596
Rotenburg,53.1112,9.4108
Metzingen,48.5369,9.2833
Weißwasser,51.504,14.6402
Meinerzhagen,51.1074,7.6484
Elsdorf,50.9374,6.5683
Soltau,52.9864,9.8434
Marsberg,51.4617,8.8495
Seesen,51.8909,10.1785
Westerstede,53.2568,7.9274
Hohen Neuendorf,52.6763,13.2777
Gelnhausen,50.2016,9.1874
Alfter,50.7333,7.0167
Sondershausen,51.3697,10.8701
Groß-Umstadt,49.869,8.9321
Stadtallendorf,50.8226,9.0129
Karben,50.2302,8.7715
Bad Pyrmont,51.9859,9.2525
Luckenwalde,52.0903,13.1677
Guben,51.9499,14.7145
Donaueschingen,47.9551,8.4971
Xanten,51.6588,6.453
Lebach,49.4112,6.9099
Meiningen,50.5679,10.4152
Büdingen,50.2901,9.1114
Dillingen,49.3556,6.7278
Überlingen,47.7698,9.1714
Wilnsdorf,50.8167,8.1
Waren,53.5204,12.6799
Weilheim,47.8415,11.1548
Kitzingen,49.7397,10.1507
Riedstadt,49.8341,8.4962
Auerbach,50.5115,12.4008
Schortens,53.5333,7.95
Bad Soden am Taunus,50.1408,8.5045
Wittmund,53.5767,7.7784
Döbeln,51.1221,13.1103
Lichtenfels,50.1457,11.0593
Bad Kissingen,50.2023,10.0778
Sonthofen,47.5182,10.2826
Traunreut,47.9627,12.5923
Eschwege,51.1839,10.0533
Eppingen,49.1365,8.9123
Herborn,50.6814,8.3037
Halle,52.0601,8.3608
Salzwedel,52.8543,11.1525
Püttlingen,49.2855,6.8872
Aichach,48.4575,11.1341
Vaterstetten,48.1054,11.7683
Holzminden,51.828,9.4455
Versmold,52.0401,8.1527
Germersheim,49.2231,8.3639
Prenzlau,53.3162,13.8626
Bruchköbel,50.1785,8.9231
Altena,51.2947,7.6734
Sömmerda,51.1591,11.1152
Unterhaching,48.066,11.6156
Husum,54.4858,9.0524
Engelskirchen,50.9885,7.4139
Sulzbach-Rosenberg,49.5013,11.746
Haßloch,49.3628,8.2581
Hiddenhausen,52.1667,8.6167
Bad Berleburg,51.0522,8.3923
Ennigerloh,51.8384,8.0309
Bückeburg,52.2606,9.0494
Edewecht,53.127,7.9841
Hockenheim,49.3233,8.5519
Stadtlohn,51.994,6.9192
Geseke,51.6409,8.5109
Heide,54.1958,9.0988
Eislingen,48.6951,9.7068
Bad Rappenau,49.2385,9.1018
Bergneustadt,51.025,7.656
Nottuln,51.9333,7.35
Quickborn,53.7283,9.9093
Eschborn,50.1433,8.5711
Rheinstetten,48.9685,8.307
Oberkirch,48.5324,8.0786
Werdohl,51.2601,7.7661
Friesoythe,53.0226,7.8576
Haldensleben I,52.2891,11.4098
Gersthofen,48.4243,10.8727
Haiger,50.7416,8.2078
Vlotho,52.1653,8.86
Zulpich,50.6945,6.6541
Giengen an der Brenz,48.6222,10.2431
Waghäusel,49.2499,8.5126
Wittenberge,53.0054,11.7503
Waldkirch,48.0958,7.9637
Neu Wulmstorf,53.4667,9.8
Hessisch Oldendorf,52.1727,9.2491
Kürten,51.05,7.2667
Nidderau,50.2381,8.867
Rastede,53.25,8.2
Wachtberg,50.6333,7.1
Flörsheim,50.0131,8.4278
Schwanewede,53.2333,8.6
Mössingen,48.4057,9.0542
Heusweiler,49.3363,6.9304
Wenden,50.9667,7.8667
Hörstel,52.2976,7.5838
Wandlitz,52.742,13.458
Steinhagen,52,8.4
Enger,52.1406,8.5577
Bad Waldsee,47.9203,9.7549
Eitorf,50.7667,7.45
Kaltenkirchen,53.8329,9.9581
Günzburg,48.456,10.2769
Bad Schwartau,53.9189,10.6969
Seligenstadt,50.0432,8.9739
Bad Driburg,51.733,9.0197
Waldbröl,50.8758,7.6169
Teltow,52.4031,13.2601
Nördlingen,48.8512,10.4887
Ochtrup,52.208,7.1899
Schwalmtal,51.2167,6.2667
Mayen,50.328,7.2228
Hechingen,48.3515,8.9632
Bönen,51.6,7.7667
Telgte,51.98,7.7829
Schopfheim,47.651,7.8209
Puchheim,48.15,11.35
Weil der Stadt,48.7495,8.8718
Schwalmstadt,50.9333,9.2167
Frankenberg,51.0589,8.8008
Bremervörde,53.4846,9.1431
Gauting,48.0692,11.377
Burscheid,51.0847,7.1139
Schifferstadt,49.3842,8.3775
Ottobrunn,48.0649,11.6633
Schneverdingen,53.1168,9.7952
Parchim,53.4263,11.8488
Rhede,51.8354,6.696
Alfeld,51.9838,9.8199
Bexbach,49.3462,7.2553
Gröbenzell,48.2,11.3667
Bad Münstereifel,50.5567,6.7642
Gerlingen,48.7995,9.0632
Laupheim,48.2279,9.8787
Heusenstamm,50.0555,8.8008
Lauchhammer,51.4881,13.7662
Alzenau in Unterfranken,50.0888,9.0646
Finsterwalde,51.6339,13.7066
Buchen in Odenwald,49.5242,9.3229
Borna,51.1242,12.4964
Dingolfing,48.6424,12.4928
Lahnstein,50.3,7.6167
Radeberg,51.1111,13.912
Torgau,51.5602,12.9962
Dillingen an der Donau,48.5815,10.4953
Bad Münder am Deister,52.1955,9.4642
Sarstedt,52.2349,9.8541
Schwalbach,49.3,6.8167
Bad Dürkheim,49.4618,8.1724
Vellmar,51.3581,9.4797
Freudenberg,50.8974,7.8742
Sachsenheim,48.96,9.0647
Schramberg,48.224,8.3858
Aue,50.5903,12.7066
Schwarzenberg,50.5379,12.7852
Marktoberdorf,47.7796,10.6171
Illingen,49.3736,7.0476
Schkeuditz,51.3968,12.2214
Hemmingen,52.3143,9.7236
Mölln,53.617,10.6874
Wadgassen,49.2667,6.7833
Finnentrop,51.168,7.973
Traunstein,47.8683,12.6433
Kreuzau,50.747,6.4907
Löbau,51.0995,14.6674
Sulzbach,49.2988,7.057
Donauwörth,48.718,10.7793
Lilienthal,53.1419,8.9034
Kamenz,51.268,14.0937
Pfullingen,48.4646,9.228
Burghausen,48.1692,12.8314
Neufahrn bei Freising,48.3159,11.6632
Kronach,50.2396,11.3331
Nidda,50.4133,9.0064
Alzey,49.7466,8.1151
Marktredwitz,50.0044,12.0859
Kierspe,51.134,7.5907
Bad Langensalza,51.1077,10.646
Tettnang,47.6686,9.5913
Wildeshausen,52.8945,8.4337
Müllheim,47.8082,7.6303
Korntal,48.8322,9.1214
Eppelborn,49.4,6.9667
Bad Wildungen,51.1196,9.1248
Grimma,51.2337,12.7196
Kolbermoor,47.8496,12.067
Uetersen,53.6877,9.6639
Karlsfeld,48.227,11.4757
Saulgau,48.0168,9.5006
Oschersleben,52.0304,11.229
Kleinmachnow,52.4079,13.2251
Wittlich,49.986,6.8931
Sinzig,50.5438,7.2464
Konz,49.7004,6.5765
Reinheim,49.8292,8.8357
Holzwickede,51.5,7.6333
Brakel,51.7175,9.186
Weißenburg in Bayern,49.0309,10.9722
Taufkirchen,48.0486,11.617
Alsfeld,50.7518,9.2708
Munster,52.9857,10.0876
Kronberg,50.1842,8.5232
Schmalkalden,50.7214,10.4439
Bad Aibling,47.8638,12.0106
Halver,51.1861,7.4982
Templin,53.1187,13.5022
Mühldorf,48.2467,12.5215
Eilenburg,51.4598,12.6334
Schmelz,49.4333,6.85
Haar,48.1088,11.7265
Kronberg Tal,50.1793,8.5037
Bendorf,50.4229,7.5792
Lübbenau,51.8622,13.9517
Renningen,48.7697,8.9387
Bad Tölz,47.7611,11.5589
Nümbrecht,50.9043,7.5406
Oerlinghausen,51.9545,8.6622
Moosburg,48.4709,11.9381
Wittstock,53.1612,12.4829
Meerane,50.8469,12.4647
Cham,49.2257,12.655
Oberasbach,49.4228,10.9577
Wadern,49.5412,6.8877
Michelstadt,49.6757,9.0037
Wörth am Rhein,49.0489,8.2596
Schlüchtern,50.3489,9.5253
Heilbad Heiligenstadt,51.3782,10.1374
Wolfratshausen,47.9129,11.4217
Blomberg,51.9433,9.0907
Ribnitz-Damgarten,54.2422,12.4567
Zossen,52.216,13.4491
Selb,50.1706,12.1305
Gescher,51.954,7.0048
Hochheim am Main,50.0144,8.3522
Eutin,54.1405,10.6075
Bad Reichenhall,47.7295,12.8782
Gilching,48.1076,11.2936
Bad Arolsen,51.3798,9.0145
Eltville,50.0286,8.1175
Stockach,47.8511,9.0091
Schneeberg,50.5947,12.6414
Diepholz,52.6078,8.3701
Heidenau,50.9722,13.8674
Neustadt bei Coburg,50.3297,11.1206
Vilshofen,48.627,13.1922
Bobingen,48.2709,10.8339
Losheim,49.5099,6.7455
Wassenberg,51.1001,6.1548
Mittweida,50.9862,12.9754
Nauen,52.607,12.8737
Sigmaringen,48.0883,9.2303
Babenhausen,49.9652,8.9513
Großenhain,51.2895,13.5335
Hille,52.3333,8.75
Stockelsdorf,53.8922,10.6471
Bad Säckingen,47.5537,7.9461
Hohenstein-Ernstthal,50.8006,12.7129
Illertissen,48.2234,10.1035
Gunzenhausen,49.1166,10.7597
Hilchenbach,50.9969,8.1106
Hofgeismar,51.4961,9.385
Königslutter am Elm,52.2512,10.8168
Bad Salzungen,50.8134,10.2361
Seeheim-Jugenheim,49.765,8.6519
Loxstedt,53.4667,8.65
Kirchhain,50.8272,8.9281
Hückeswagen,51.1498,7.3447
Großostheim,49.9198,9.076
Kirchlengern,52.2,8.6333
Hünfeld,50.6797,9.7673
Weilerswist,50.7529,6.8459
Remagen,50.5788,7.227
Baiersbronn,48.5032,8.377
Wendelstein,49.3523,11.1507
Vechelde,52.2604,10.3649
Leopoldshöhe,52.0125,8.6983
Boppard,50.2308,7.5899
Halstenbek,53.6333,9.85
Glinde,53.5441,10.2005
Bassum,52.8506,8.7279
Neustadt in Holstein,54.1071,10.8145
Neuenhagen,52.5299,13.6891
Brake (Unterweser),53.3333,8.4833
Schrobenhausen,48.5607,11.2607
Rahden,52.4337,8.6126
Lohr am Main,49.9892,9.5722
Künzell,50.5442,9.7179
Brüggen,51.2405,6.1838
Erwitte,51.6127,8.3384
Penzberg,47.7529,11.377
Bad Neustadt an der Saale,50.3217,10.2067
Witzenhausen,51.341,9.8554
Bad Segeberg,53.9431,10.3021
Ginsheim-Gustavsburg,49.9711,8.3453
Damme,52.5216,8.1979
Wardenburg,53.0667,8.2
Grefrath,51.3363,6.3407
Oschatz,51.3,13.1098
Beckingen,49.4,6.7
Blankenburg,51.7903,10.9551
Hövelhof,51.8167,8.65
Uslar,51.6569,9.635
Hettstedt,51.6503,11.5115
Ratekau,53.95,10.7333
Ebersbach an der Fils,48.716,9.5236
Freilassing,47.8409,12.9811
Bruckmühl,47.8786,11.911
Olsberg,51.3561,8.489
Schiffweiler,49.3667,7.1333
Preetz,54.2354,10.278
Bad Essen,52.3167,8.3333
Wendlingen am Neckar,48.6712,9.3763
Kelheim,48.9173,11.8862
Weener,53.1633,7.3505
Zerbst,51.9662,12.0852
Königstein im Taunus,50.1794,8.4713
Riegelsberg,49.3,6.9333
Simmerath,50.6,6.3
Klingenstein,48.4185,9.9081
Spenge,52.1402,8.4848
Eberbach,49.4668,8.9902
Odenthal,51.0333,7.1167
Bitterfeld-Wolfen,51.6236,12.3239
Marbach am Neckar,48.9396,9.2599
Hude,53.1077,8.4632
Bad Bentheim,52.3007,7.1576
Ottweiler,49.4013,7.1642
Niederkrüchten,51.2,6.2167
Angermünde,53.015,13.9992
Ober-Ramstadt,49.8308,8.7489
Bürstadt,49.6427,8.4594
Clausthal-Zellerfeld,51.8095,10.3382
Straelen,51.4419,6.2664
Altdorf,49.3856,11.3573
Garching bei München,48.249,11.651
Oyten,53.05,9.0167
Lauda-Königshofen,49.5653,9.7082
Neu-Anspach,50.3167,8.5
Karlstadt,49.9603,9.7724
Beverungen,51.668,9.3742
Drensteinfurt,51.7953,7.7382
Freiberg am Neckar,48.932,9.2024
Wurzen,51.3707,12.7394
Much,50.9038,7.4031
Holzkirchen,47.8766,11.7018
Eggenstein-Leopoldshafen,49.0901,8.3988
Bad Laasphe,50.9314,8.425
Ascheberg,51.7833,7.6167
Bad Lippspringe,51.7833,8.8168
Dieburg,49.8974,8.8461
Brackenheim,49.0779,9.066
Künzelsau,49.2818,9.6835
Trossingen,48.0767,8.6441
#SA,Suudi Arabistan,Asia/Riyadh
Riyad,24.6877,46.7219,Riyadh
Cidde,21.4901,39.1862,Jeddah
Mekke,21.4266,39.8256,Mecca
Medine,24.4686,39.6142,Medina
Sulţānah,24.4926,39.5857
Dammam,26.4344,50.1033
Taif,21.2703,40.4158,Ta’if
Tabuk,28.3998,36.5715
Al Kharj,24.1554,47.3346
Buraydah,26.326,43.975
Khamis Mushait,18.3,42.7333
Al Hufūf,25.3647,49.5876
Al Mubarraz,25.4077,49.5903
Hafar Al-Batin,28.4328,45.9708
Ha'il,27.5219,41.6907
Najrān,17.4933,44.1277
Al Jubayl,27.0174,49.6225
Abha,18.2164,42.5053
Yanbu,24.0895,38.0618
#NL,Hollanda,Europe/Amsterdam
Amsterdam,52.374,4.8897
Rotterdam,51.9225,4.4792
Lahey,52.0767,4.2986,Den Haag,The Hague
Utrecht,52.0908,5.1222
Eindhoven,51.4408,5.4778
Tilburg,51.5555,5.0913
Groningen,53.2192,6.5667
Almere Stad,52.3702,5.2141
Breda,51.5866,4.776
Nijmegen,51.8425,5.8528
Enschede,52.2183,6.8958
Haarlem,52.3808,4.6368
Arnhem,51.98,5.9111
Zaanstad,52.4531,4.8136
Amersfoort,52.155,5.3875
Apeldoorn,52.21,5.9694
's-Hertogenbosch,51.6992,5.3042
Hoofddorp,52.3025,4.6889
Maastricht,50.8483,5.6889
Leiden,52.1583,4.4931
Dordrecht,51.81,4.6736
Zoetermeer,52.0575,4.4931
Zwolle,52.5125,6.0944
Deventer,52.255,6.1639
Delft,52.0067,4.3556
Alkmaar,52.6317,4.7486
Heerlen,50.8837,5.9815
Venlo,51.37,6.1681
Leeuwarden,53.2014,5.8086
Hilversum,52.2233,5.1764
Hengelo,52.2658,6.7931
Amstelveen,52.3008,4.8639
Roosendaal,51.5308,4.4653
Purmerend,52.505,4.9597
Oss,51.765,5.5181
Schiedam,51.9192,4.3889
Spijkenisse,51.845,4.3292
Helmond,51.4817,5.6611
Vlaardingen,51.9125,4.3417
Almelo,52.3567,6.6625
Gouda,52.0167,4.7083
Zaandam,52.4385,4.8264
Lelystad,52.5083,5.475
Alphen aan den Rijn,52.1292,4.6555
Hoorn,52.6425,5.0597
Velsen-Zuid,52.46,4.65
Ede,52.0333,5.6583
Bergen op Zoom,51.495,4.2917
Capelle aan den IJssel,51.9292,4.5778
Assen,52.9967,6.5625
Nieuwegein,52.0292,5.0806
Veenendaal,52.0286,5.5589
Zeist,52.09,5.2333
Den Helder,52.9599,4.7593
Hardenberg,52.5758,6.6194
Emmen,52.7792,6.9069
Oosterhout,51.645,4.8597
Doetinchem,51.965,6.2889
Kerkrade,50.8658,6.0625
Kampen,52.555,5.9111
Weert,51.2517,5.7069
Woerden,52.085,4.8833
Sittard,50.9983,5.8694
Heerhugowaard,52.6714,4.8486
Rijswijk,52.0363,4.325
Middelburg,51.5,3.6139
Emmeloord,52.7108,5.7486
Zwijndrecht,51.8175,4.6333
Waalwijk,51.6825,5.0708
Huizen,52.2992,5.2417
Vlissingen,51.4425,3.5736
Ridderkerk,51.8725,4.6028
Soest,52.1733,5.2917
Roermond,51.1942,5.9875
Drachten,53.1125,6.0989
Heerenveen,52.9593,5.9185
Medemblik,52.7717,5.1056
Tiel,51.8867,5.4292
Harderwijk,52.3417,5.6208
Maarssen,52.1392,5.0417
Venray,51.525,5.975
Hoogeveen,52.7225,6.4764
Barendrecht,51.8567,4.5347
Nijkerk,52.22,5.4861
Voorburg,52.0742,4.3597
Beverwijk,52.4833,4.6569
Goes,51.5042,3.8889
Zutphen,52.1383,6.2014
Heemskerk,52.5111,4.6716
Wageningen,51.97,5.6667
Castricum,52.5483,4.6694
Hoogvliet,51.8633,4.3625
Gorinchem,51.8365,4.9724
Uden,51.6608,5.6194
IJsselstein,52.02,5.0431
Epe,52.3475,5.9833
Sneek,53.033,5.6589
Geleen,50.9742,5.8292
Maassluis,51.9233,4.25
Wijchen,51.8092,5.725
IJmuiden,52.4603,4.6105
Papendrecht,51.8317,4.6875
Oldenzaal,52.3133,6.9292
Bussum,52.2733,5.1611
Valkenswaard,51.3508,5.4597
Meppel,52.6958,6.1944
Ypenburg,52.041,4.3698
Winterswijk,51.9725,6.7194
Boxtel,51.5908,5.3292
Brunssum,50.9467,5.9708
Leusden,52.1325,5.4319
Best,51.5075,5.3903
Krimpen aan den IJssel,51.9167,4.6028
Delfzijl,53.33,6.9181
Barneveld,52.14,5.5847
Veendam,53.1067,6.8792
Dronten,52.525,5.7181
Terneuzen,51.3358,3.8278
Geldrop,51.4217,5.5597
Uithoorn,52.2375,4.8264
Culemborg,51.955,5.2278
Dalfsen,52.5117,6.2569
Zaltbommel,51.81,5.2444
Werkendam,51.81,4.8944
Zevenaar,51.93,6.0708
Oisterwijk,51.5792,5.1889
Leiderdorp,52.1583,4.5292
Geldermalsen,51.8808,5.2889
Heemstede,52.3499,4.623
Beuningen,51.8608,5.7667
Duiven,51.9467,6.0139
Dongen,51.6267,4.9389
Wassenaar,52.1458,4.4028
Veghel,51.6167,5.5486
Waddinxveen,52.045,4.6514
Vught,51.6533,5.2875
Hoensbroek,50.9239,5.9253
Baarn,52.2117,5.2875
Noordwijk-Binnen,52.234,4.4447
Diemen,52.3396,4.9626
Haaksbergen,52.1567,6.7389
Sliedrecht,51.8208,4.7764
Steenbergen,51.5842,4.3194
Oud-Beijerland,51.8242,4.4125
Wierden,52.3592,6.5931
Schijndel,51.6225,5.4319
Nuenen,51.47,5.5528
Putten,52.2592,5.6069
Scheveningen,52.1046,4.2756
Loon op Zand,51.6275,5.075
Aalsmeer,52.2592,4.7597
Goirle,51.5208,5.0667
Voorschoten,52.1275,4.4486
Losser,52.2608,7.0042
Lisse,52.26,4.5569
Borssele,51.4233,3.7347
Volendam,52.495,5.0708
Hellevoetsluis,51.8333,4.1333
Elburg,52.4475,5.8431
Hoogezand,53.1617,6.7611
Brummen,52.09,6.1556
Oegstgeest,52.18,4.4694
Hendrik-Ido-Ambacht,51.8442,4.6389
Geertruidenberg,51.7017,4.8569
Leerdam,51.8933,5.0917
Borne,52.3014,6.7482
Heiloo,52.6025,4.6882
Elst,51.9192,5.8417
Tubbergen,52.4075,6.7847
Tegelen,51.3442,6.1361
Berkel en Rodenrijs,51.9931,4.4787
Raalte,52.3858,6.275
Katwijk aan Zee,52.2033,4.3986
Stadskanaal,52.9895,6.9504
#FR,Fransa,Europe/Paris
Paris,48.8534,2.3488
Marsilya,43.297,5.3811,Marseille
Lyon,45.7485,4.8467
Toulouse,43.6043,1.4437
Nice,43.7031,7.2661
Nantes,47.2172,-1.5534
Strazburg,48.5839,7.7455,Strasbourg
Montpellier,43.6109,3.8772
Bordeaux,44.8404,-0.5805
Lille,50.633,3.0586
Rennes,48.112,-1.6743
Reims,49.2653,4.0285
Le Havre,49.4938,0.1077
Saint-Étienne,45.4339,4.39
Toulon,43.1244,5.9284
Angers,47.4738,-0.5477
Grenoble,45.1787,5.7148
Dijon,47.3167,5.0167
Nîmes,43.8338,4.3596
Aix-en-Provence,43.5283,5.4497
Saint-Quentin-en-Yvelines,48.7719,2.0189
Brest,48.3903,-4.4863
Le Mans,48.0004,0.2047
Amiens,49.9,2.3
Tours,47.3948,0.704
Limoges,45.8336,1.2476
Clermont-Ferrand,45.7797,3.0868
Villeurbanne,45.766,4.8795
Besançon,47.2488,6.0182
Orléans,47.9029,1.9039
Metz,49.1191,6.1727
Rouen,49.4431,1.0993
Mulhouse,47.752,7.3287
Perpignan,42.6976,2.8954
Caen,49.1859,-0.3591
Boulogne-Billancourt,48.8355,2.2413
Nancy,48.6844,6.185
Argenteuil,48.9479,2.2474
Saint-Denis,48.9356,2.3539
Roubaix,50.6942,3.1746
Tourcoing,50.7239,3.1612
Montreuil,48.8642,2.4432
Avignon,43.9483,4.8089
Marseille 13,43.3186,5.4084
Asnières-sur-Seine,48.9167,2.2833
Nanterre,48.892,2.2067
Poitiers,46.5826,0.3435
Versailles,48.8036,2.1342
Courbevoie,48.8967,2.2567
Créteil,48.7927,2.4657
Pau,43.3112,-0.3558
Colombes,48.9188,2.254
Vitry-sur-Seine,48.7872,2.4033
Aulnay-sous-Bois,48.9381,2.494
Marseille 08,43.2708,5.3821
Marseille 15,43.3722,5.3539
Marseille 09,43.2543,5.4057
La Rochelle,46.1631,-1.1522
Champigny-sur-Marne,48.8164,2.4937
Rueil-Malmaison,48.8765,2.1897
Antibes,43.5858,7.1083
Saint-Maur-des-Fossés,48.794,2.4932
Calais,50.9519,1.8563
Béziers,43.3412,3.214
Dunkerque,51.033,2.377
Aubervilliers,48.9167,2.3833
Cannes,43.5513,7.0127
Mérignac,44.8425,-0.6451
Bourges,47.0833,2.4
Saint-Nazaire,47.2796,-2.2099
Colmar,48.0808,7.3558
Valence,44.9256,4.9096
Quimper,48,-4.1
Drancy,48.9258,2.4453
Noisy-le-Grand,48.8498,2.5627
Villeneuve-d'Ascq,50.6167,3.1666
La Seyne-sur-Mer,43.1032,5.8782
Levallois-Perret,48.8939,2.2886
Marseille 14,43.3445,5.38
Chambéry,45.5663,5.9208
Issy-les-Moulineaux,48.821,2.2772
Neuilly-sur-Seine,48.8846,2.2696
Troyes,48.3007,4.0852
Antony,48.7533,2.2967
La Roche-sur-Yon,46.6667,-1.4333
Marseille 12,43.2961,5.4362
Lorient,47.7459,-3.3664
Sarcelles,48.9974,2.3782
Pessac,44.8056,-0.6324
Ivry-sur-Seine,48.8157,2.3849
Évreux,49.0241,1.1508
Vénissieux,45.6971,4.8859
Cergy,49.0365,2.0761
Clichy,48.9002,2.3095
Marseille 11,43.2907,5.4384
Saint-Quentin,49.8489,3.2876
Niort,46.3231,-0.4588
Belfort,47.6422,6.8539
Ajaccio,41.9189,8.7381
Vannes,47.6579,-2.7557
Sartrouville,48.9482,2.1917
Maisons-Alfort,48.8117,2.4394
Meaux,48.9601,2.8788
Blois,47.5943,1.3291
Brive-la-Gaillarde,45.1589,1.5333
Arles,43.6768,4.6303
Beauvais,49.4333,2.0833
Châteauroux,46.8125,1.6936
Cholet,47.059,-0.8795
Fréjus,43.4333,6.7355
Pantin,48.8944,2.4093
Saint-Brieuc,48.5151,-2.7684
Montauban,44.0182,1.3643
Charleville-Mézières,49.7685,4.7249
Albi,43.9298,2.148
Tarbes,43.2333,0.0833
Fontenay-sous-Bois,48.8544,2.4827
Évry,48.6328,2.4405
Clamart,48.803,2.2669
Marseille 10,43.2789,5.4152
Châlons-en-Champagne,48.9539,4.3672
Narbonne,43.184,3.0014
Saint-Malo,48.6472,-2.0088
Laval,48.0732,-0.7634
Hyères,43.1204,6.1286
Carcassonne,43.2135,2.3516
Angoulême,45.65,0.1535
Annecy,45.9088,6.1257
Bondy,48.9018,2.4893
Le Blanc-Mesnil,48.9387,2.4614
Villejuif,48.7939,2.3599
Grasse,43.6578,6.9254
Sevran,48.9447,2.5275
Castres,43.6059,2.2399
Chalon-sur-Saône,46.7811,4.8537
Marseille 04,43.3021,5.4014
Arras,50.293,2.7819
Boulogne-sur-Mer,50.7257,1.6139
Chelles,48.8811,2.593
Cagnes-sur-Mer,43.6635,7.1479
Saint-Herblain,47.2176,-1.6484
Douai,50.3707,3.0792
Épinay-sur-Seine,48.9535,2.3151
Vincennes,48.8486,2.4377
Martigues,43.4074,5.0553
Marseille 03,43.3026,5.3758
Bourg-en-Bresse,46.2057,5.2258
Bobigny,48.9098,2.4501
Montluçon,46.3402,2.6025
Aubagne,43.2928,5.5707
Valenciennes,50.3591,3.5251
Suresnes,48.8714,2.2293
Meudon,48.8138,2.235
Marseille 05,43.2955,5.4005
Bayonne,43.4932,-1.473
Istres,43.5134,4.9875
Thionville,49.3599,6.1604
Mantes-la-Jolie,48.9905,1.7167
Compiègne,49.4179,2.8261
Nevers,46.9896,3.159
Chartres,48.4468,1.4892
Marseille 06,43.2876,5.3792
Le Cannet,43.5766,7.0191
Wattrelos,50.7012,3.2181
Caluire-et-Cuire,45.7946,4.8464
Gap,44.5586,6.0787
Talence,44.8085,-0.5891
Alès,44.1249,4.0808
Gennevilliers,48.9333,2.3
Saint-Priest,45.6965,4.9439
Rosny-sous-Bois,48.8702,2.4991
Auxerre,47.7996,3.5703
Salon-de-Provence,43.6423,5.0948
Saint-Germain-en-Laye,48.8964,2.0904
Bastia,42.7028,9.45
Marseille 01,43.2981,5.3841
Sète,43.4028,3.6928
Anglet,43.4892,-1.5192
Puteaux,48.8834,2.2389
Corbeil-Essonnes,48.606,2.4876
#AT,Avusturya,Europe/Vienna
Viyana,48.2085,16.3721,Wien,Vienna
Graz,47.0667,15.45
Linz,48.3064,14.2861
Salzburg,47.7994,13.044
Innsbruck,47.2627,11.3945
Klagenfurt am Wörthersee,46.6247,14.3053
Villach,46.6103,13.8558
Dornbirn,47.4143,9.7419
Wiener Neustadt,47.8049,16.232
Steyr,48.0427,14.4213
Feldkirch,47.2331,9.6
Bregenz,47.5031,9.7471
Baden,48.0054,16.2326
Lustenau,47.4264,9.6585
Sankt Pölten,48.2,15.6333
Mödling,48.0861,16.2892
Wels,48.1667,14.0333
Hohenems,47.3667,9.6831
Stockerau,48.3833,16.2167
Straßgang,47.0333,15.4
Klosterneuburg,48.3052,16.3252
Amstetten,48.1229,14.8721
Telfs,47.3071,11.0682
Perchtoldsdorf,48.1193,16.2661
Krems an der Donau,48.4092,15.6142
Wörgl,47.4891,12.0617
Schwaz,47.3517,11.7101
Bludenz,47.1548,9.8225
Hard,47.4831,9.6831
Hall in Tirol,47.2833,11.5167
Gmunden,47.9184,13.7993
Korneuburg,48.35,16.3333
Spittal an der Drau,46.8,13.5
Tulln,48.3283,16.0586
Schwechat,48.1333,16.4667
Ried im Innkreis,48.2112,13.4886
Brunn am Gebirge,48.107,16.2847
Rankweil,47.2711,9.6431
Lienz,46.8289,12.769
Knittelfeld,47.2167,14.8167
Götzis,47.3331,9.6331
Neunkirchen,47.721,16.0811
Gänserndorf,48.3392,16.7202
Traun,48.2209,14.2383
Sankt Veit an der Glan,46.7681,14.3603
Imst,47.245,10.7397
Lauterach,47.4757,9.7294
Strasshof an der Nordbahn,48.3167,16.6667
#BE,Belçika,Europe/Brussels
Brüksel,50.8505,4.3488,Bruxelles,Brussel,Brussels
Antwerpen,51.2205,4.4003,Anvers
Gent,51.05,3.7167
Charleroi,50.4114,4.4445
Liège,50.6337,5.5675
Brugge,51.2089,3.2242
Namur,50.4669,4.8675
Leuven,50.8796,4.7009
Mons,50.4541,3.9523
Deurne,51.2213,4.466
Aalst,50.936,4.0355
Mechelen,51.0257,4.4776
La Louvière,50.4866,4.1879
Kortrijk,50.828,3.2649
Hasselt,50.9311,5.3378
Ostend,51.2155,2.927
Sint-Niklaas,51.1651,4.1437
Tournai,50.6071,3.3893
Genk,50.965,5.5008
Seraing,50.5836,5.5011
Roeselare,50.9465,3.1227
Verviers,50.5891,5.8624
Mouscron,50.745,3.2064
Beveren,51.2119,4.2563
Dendermonde,51.0287,4.1011
Beringen,51.0495,5.2261
Turnhout,51.3225,4.9447
Dilbeek,50.848,4.2597
Heist-op-den-Berg,51.0754,4.7283
Sint-Truiden,50.8168,5.1865
Lokeren,51.1036,3.9934
Braine-l'Alleud,50.6836,4.3678
Brasschaat,51.2912,4.4918
Vilvoorde,50.9281,4.4294
Herstal,50.6641,5.6235
Maasmechelen,50.9654,5.6945
Waregem,50.889,3.4276
Châtelet,50.4034,4.5283
Ieper,50.8511,2.8857
Ninove,50.8278,4.0266
Geel,51.1656,4.9892
Halle,50.7338,4.2345
Hoboken,51.1761,4.3484
Knokke-Heist,51.35,3.2667
Schoten,51.2525,4.5027
Grimbergen,50.9341,4.3721
Lier,51.1313,4.5704
Mol,51.1919,5.1166
Wavre,50.7172,4.6014
Binche,50.4115,4.1647
Lommel,51.2307,5.3135
Menen,50.7972,3.1225
Tienen,50.8075,4.9378
Evergem,51.1131,3.7098
Heusden,51.0366,5.2801
Wevelgem,50.8,3.1667
Geraardsbergen,50.7734,3.8822
Sint-Pieters-Leeuw,50.7793,4.2435
Houthalen,51.0343,5.3743
Helchteren,51.0559,5.3824
Tongeren,50.7805,5.4648
Deinze,50.9817,3.531
Waterloo,50.7147,4.3991
Bilzen,50.8732,5.5184
Louvain-la-Neuve,50.6683,4.6144
Courcelles,50.4638,4.3747
Asse,50.9101,4.1984
Zaventem,50.8837,4.473
Oudenaarde,50.8517,3.6089
Aarschot,50.9871,4.8369
Ans,50.6623,5.5203
Ath,50.6294,3.778
Kapellen,51.3138,4.4354
Izegem,50.914,3.2138
Arlon,49.6833,5.8167
Temse,51.1279,4.2137
Harelbeke,50.8534,3.3093
Herentals,51.1765,4.8325
Brecht,51.3502,4.6383
Flémalle-Haute,50.5999,5.4447
Soignies,50.579,4.0713
Lanaken,50.8932,5.6468
Mortsel,51.167,4.4513
Zottegem,50.8695,3.8105
Ronse,50.7457,3.6005
Nivelles,50.5983,4.3285
Andenne,50.4894,5.0951
Maaseik,51.098,5.7838
Oupeye,50.7118,5.6468
Overijse,50.7744,4.5346
Zwevegem,50.8127,3.3385
Beersel,50.7659,4.3002
Wetteren,51.0053,3.8834
Hamme,51.0982,4.1371
Willebroek,51.0604,4.3602
Saint-Nicolas,50.6284,5.5324
Westerlo,51.0905,4.9154
Diest,50.9892,5.0506
Saint-Ghislain,50.4482,3.8189
Manage,50.5031,4.2359
Maldegem,51.2074,3.4451
Fleurus,50.4835,4.5501
Merelbeke,50.9945,3.7462
Zedelgem,51.1424,3.1368
Tubize,50.6906,4.2009
Edegem,51.1566,4.445
Gembloux,50.5615,4.6989
Rixensart,50.7123,4.5253
Oostkamp,51.1543,3.2313
Zemst,50.9832,4.4608
Koksijde,51.1164,2.6377
Chaudfontaine,50.5828,5.6341
Nijlen,51.161,4.6701
Zoersel,51.2683,4.713
Tervuren,50.8237,4.5142
Frameries,50.4058,3.896
Schilde,51.2411,4.5834
Kontich,51.1321,4.4471
Zele,51.0657,4.0403
Braine-le-Comte,50.6098,4.1466
Boussu,50.4342,3.7944
#GB,Birleşik Krallık,Europe/London
Londra,51.5085,-0.1257,London
Birmingham,52.4814,-1.8998
Liverpool,53.4106,-2.9779
Nottingham,52.9536,-1.1505
Sheffield,53.383,-1.4659
Bristol,51.4552,-2.5966
Glasgow,55.8651,-4.2576
Leicester,52.6386,-1.1317
Edinburgh,55.9521,-3.1965
Leeds,53.7965,-1.5478
Cardiff,51.48,-3.18
Manchester,53.4809,-2.2374
Stoke-on-Trent,53.0042,-2.1854
Coventry,52.4066,-1.5122
Sunderland,54.9046,-1.3822
Birkenhead,53.3934,-3.0148
Islington,51.5362,-0.103
Reading,51.4562,-0.9711
Kingston upon Hull,53.7446,-0.3352
Preston,53.7628,-2.7045
Newport,51.5877,-2.9983
Swansea,51.6208,-3.9432
Bradford,53.7939,-1.7521
Southend-on-Sea,51.5378,0.7143
Belfast,54.5968,-5.9254
Derby,52.9228,-1.4766
Plymouth,50.3715,-4.143
Luton,51.8797,-0.4175
Wolverhampton,52.5855,-2.123
City of Westminster,51.4975,-0.1357
Southampton,50.904,-1.4043
Blackpool,53.8167,-3.05
Milton Keynes,52.0417,-0.7558
Northampton,52.25,-0.8833
Norwich,52.6278,1.2983
Dudley,52.5,-2.0833
Aberdeen,57.1437,-2.0981
Portsmouth,50.799,-1.0913
Newcastle upon Tyne,54.9733,-1.614
Sutton,51.35,-0.2
Swindon,51.558,-1.7812
Crawley,51.113,-0.1831
Ipswich,52.0592,1.1555
Wigan,53.543,-2.6371
Croydon,51.3833,-0.1
Walsall,52.5853,-1.984
Mansfield,53.1333,-1.2
Oxford,51.7522,-1.256
Warrington,53.3925,-2.5802
Slough,51.5095,-0.5954
Bournemouth,50.7205,-1.8795
Peterborough,52.5736,-0.2478
Cambridge,52.2,0.1167
Doncaster,53.5228,-1.1312
York,53.9576,-1.0827
Poole,50.7143,-1.9846
Gloucester,51.8657,-2.2431
Burnley,53.8,-2.2333
Huddersfield,53.649,-1.7842
Telford,52.6766,-2.4493
Dundee,56.4691,-2.9749
Blackburn,53.75,-2.4833
Basildon,51.5684,0.4578
Middlesbrough,54.5762,-1.2348
Bolton,53.5833,-2.4333
Stockport,53.4098,-2.1576
Brighton,50.8284,-0.1395
West Bromwich,52.5187,-1.9945
Grimsby,53.5654,-0.0755
Hastings,50.8552,0.5729
High Wycombe,51.6291,-0.7493
Watford,51.6553,-0.396
Saint Peters,51.3667,1.4167
Burton upon Trent,52.8073,-1.6426
Colchester,51.8892,0.9042
Eastbourne,50.7687,0.2845
Exeter,50.7236,-3.5275
Rotherham,53.4301,-1.3568
Cheltenham,51.9001,-2.0797
Lincoln,53.2268,-0.5379
Chesterfield,53.25,-1.4167
Chelmsford,51.7358,0.4696
Dagenham,51.55,0.1667
Basingstoke,51.2625,-1.0871
Maidstone,51.2667,0.5167
Sutton Coldfield,52.5667,-1.8167
Bedford,52.1346,-0.4663
Oldham,53.5405,-2.1183
Enfield Town,51.6515,-0.085
Woking,51.319,-0.5589
St Helens,53.45,-2.7333
Worcester,52.1893,-2.22
Gillingham,51.3891,0.5486
#CH,İsviçre,Europe/Zurich
Zürih,47.3667,8.55,Zürich
Cenevre,46.2022,6.1457,Genève
Basel,47.5584,7.5733
Bern,46.9481,7.4474
Lausanne,46.516,6.6328
Winterthur,47.5056,8.7241
Sankt Gallen,47.4239,9.3748
Lugano,46.0101,8.96
Luzern,47.0505,8.3064
Biel/Bienne,47.1371,7.2461
Thun,46.7512,7.6217
Köniz,46.9244,7.4146
La Chaux-de-Fonds,47.0999,6.8259
Rapperswil,47.2256,8.8223
Schaffhausen,47.6973,8.6349
Fribourg,46.8024,7.1513
Chur,46.8499,9.5329
Neuchâtel,46.9918,6.931
Vernier,46.217,6.085
Sitten,46.2274,7.3556
Emmen,47.0782,8.2733
Kriens,47.0311,8.2855
Yverdon-les-Bains,46.7785,6.6411
Zug,47.1724,8.5175
Uster,47.3471,8.7209
Montreux,46.433,6.9114
Frauenfeld,47.5578,8.8989
Dietikon,47.4016,8.4002
Baar,47.1962,8.5295
Riehen,47.5788,7.6468
Dübendorf,47.3972,8.6187
Meyrin,46.2342,6.0803
Carouge,46.181,6.1392
Wettingen,47.4705,8.3164
Allschwil,47.5507,7.536
Renens,46.5399,6.5881
Kreuzlingen,47.6505,9.175
Jona,47.2298,8.8388
Onex,46.184,6.1024
Gossau,47.4155,9.2548
Muttenz,47.5227,7.6451
Wil,47.4615,9.0455
Nyon,46.3832,6.2396
Bellinzona,46.1928,9.017
Olten,47.35,7.9033
Kloten,47.4515,8.5849
Pully,46.5103,6.6618
Stadt Winterthur (Kreis 1),47.4949,8.7195
Littau,47.05,8.2627
Baden,47.4733,8.3059
Horgen,47.2598,8.5978
Grenchen,47.1921,7.3959
Vevey,46.463,6.8434
Sierre,46.2919,7.5356
Aarau,47.3925,8.0442
Herisau,47.3862,9.2792
Seen (Kreis 3),47.4765,8.77
Adliswil,47.31,8.5246
Steffisburg,46.7781,7.6325
Monthey,46.2545,6.9541
#CY,Kıbrıs,Asia/Famagusta
Lefkoşa,35.1753,33.3642,Nicosia
#CY,Kıbrıs,Asia/Nicosia
Limasol,34.6841,33.0379,Limassol
Larnaka,34.9229,33.6233,Larnaca
Stróvolos,35.1487,33.3338
#CY,Kıbrıs,Asia/Famagusta
Gazimağusa,35.1249,33.9413,Mağusa,Famagusta
#CY,Kıbrıs,Asia/Nicosia
Baf,34.7768,32.4245,Paphos
#CY,Kıbrıs,Asia/Famagusta
Girne,35.3363,33.3173,Kyrenia
#CY,Kıbrıs,Asia/Nicosia
Protaras,35.0125,34.0583
#CY,Kıbrıs,Asia/Famagusta
Pérgamos,35.0417,33.7083
Güzelyurt,35.1987,32.9934,Mórfou
#CY,Kıbrıs,Asia/Nicosia
Aradíppou,34.9478,33.5881
Paralímni,35.0395,33.9818
#US,Amerika Birleşik Devletleri,America/New_York
New York,40.7143,-74.006,New York City
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Los Angeles,34.0522,-118.2437
#US,Amerika Birleşik Devletleri,America/Chicago
Chicago,41.85,-87.65
#US,Amerika Birleşik Devletleri,America/New_York
Brooklyn,40.6501,-73.9496
#US,Amerika Birleşik Devletleri,America/Chicago
Houston,29.7633,-95.3633
#US,Amerika Birleşik Devletleri,America/New_York
Queens,40.6815,-73.8365
Philadelphia,39.9523,-75.1638
#US,Amerika Birleşik Devletleri,America/Phoenix
Phoenix,33.4484,-112.074
#US,Amerika Birleşik Devletleri,America/New_York
Manhattan,40.7834,-73.9663
#US,Amerika Birleşik Devletleri,America/Chicago
San Antonio,29.4241,-98.4936
#US,Amerika Birleşik Devletleri,America/Los_Angeles
San Diego,32.7157,-117.1647
#US,Amerika Birleşik Devletleri,America/New_York
The Bronx,40.8499,-73.8664
#US,Amerika Birleşik Devletleri,America/Chicago
Dallas,32.7831,-96.8067
#US,Amerika Birleşik Devletleri,America/Los_Angeles
San Jose,37.3394,-121.895
#US,Amerika Birleşik Devletleri,America/Chicago
Austin,30.2672,-97.7431
#US,Amerika Birleşik Devletleri,America/New_York
Jacksonville,30.3322,-81.6556
#US,Amerika Birleşik Devletleri,America/Los_Angeles
San Francisco,37.7749,-122.4194
#US,Amerika Birleşik Devletleri,America/New_York
Columbus,39.9612,-82.9988
#US,Amerika Birleşik Devletleri,America/Chicago
Fort Worth,32.7254,-97.3208
#US,Amerika Birleşik Devletleri,America/Indiana/Indianapolis
Indianapolis,39.7684,-86.158
#US,Amerika Birleşik Devletleri,America/New_York
Charlotte,35.2271,-80.8431
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Seattle,47.6062,-122.3321
#US,Amerika Birleşik Devletleri,America/Denver
Denver,39.7392,-104.9847
El Paso,31.7587,-106.4869
#US,Amerika Birleşik Devletleri,America/Detroit
Detroit,42.3314,-83.0457
#US,Amerika Birleşik Devletleri,America/New_York
Boston,42.3584,-71.0598
#US,Amerika Birleşik Devletleri,America/Chicago
Memphis,35.1495,-90.049
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Portland,45.5234,-122.6762
#US,Amerika Birleşik Devletleri,America/Chicago
Oklahoma City,35.4676,-97.5164
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Las Vegas,36.175,-115.1372
#US,Amerika Birleşik Devletleri,America/New_York
Baltimore,39.2904,-76.6122
Washington D.C.,38.8951,-77.0364
#US,Amerika Birleşik Devletleri,America/Chicago
Milwaukee,43.0389,-87.9065
#US,Amerika Birleşik Devletleri,America/Denver
Albuquerque,35.0845,-106.6511
#US,Amerika Birleşik Devletleri,America/Phoenix
Tucson,32.2217,-110.9265
#US,Amerika Birleşik Devletleri,America/Chicago
Nashville,36.1659,-86.7844
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Fresno,36.7477,-119.7724
Sacramento,38.5816,-121.4944
#US,Amerika Birleşik Devletleri,America/Chicago
Kansas City,39.0997,-94.5786
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Long Beach,33.767,-118.1892
#US,Amerika Birleşik Devletleri,America/Phoenix
Mesa,33.4223,-111.8226
#US,Amerika Birleşik Devletleri,America/New_York
Staten Island,40.5623,-74.1399
Atlanta,33.749,-84.388
#US,Amerika Birleşik Devletleri,America/Denver
Colorado Springs,38.8339,-104.8214
#US,Amerika Birleşik Devletleri,America/New_York
Virginia Beach,36.8529,-75.978
Raleigh,35.7721,-78.6386
#US,Amerika Birleşik Devletleri,America/Chicago
Omaha,41.2563,-95.9404
#US,Amerika Birleşik Devletleri,America/New_York
Miami,25.7743,-80.1937
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Oakland,37.8044,-122.2708
#US,Amerika Birleşik Devletleri,America/Chicago
Minneapolis,44.98,-93.2638
Tulsa,36.154,-95.9928
Wichita,37.6922,-97.3375
New Orleans,29.9547,-90.0751
Arlington,32.7357,-97.1081
#US,Amerika Birleşik Devletleri,America/New_York
Cleveland,41.4995,-81.6954
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Bakersfield,35.3733,-119.0187
#US,Amerika Birleşik Devletleri,Pacific/Honolulu
Honolulu,21.3069,-157.8583
#US,Amerika Birleşik Devletleri,America/New_York
Tampa,27.9475,-82.4584
#US,Amerika Birleşik Devletleri,America/Denver
Aurora,39.7294,-104.8319
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Anaheim,33.8353,-117.9145
Santa Ana,33.7456,-117.8678
#US,Amerika Birleşik Devletleri,America/Chicago
Corpus Christi,27.8006,-97.3964
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Riverside,33.9534,-117.3962
#US,Amerika Birleşik Devletleri,America/Chicago
St. Louis,38.6273,-90.1979
#US,Amerika Birleşik Devletleri,America/New_York
Lexington-Fayette,38.0498,-84.4586
#US,Amerika Birleşik Devletleri,America/Los_Angeles
Stockton,37.9577,-121.2908
#US,Amerika Birleşik Devletleri,America/New_York
Pittsburgh,40.4406,-79.9959
#SE,İsveç,Europe/Stockholm
Stokholm,59.3294,18.0687,Stockholm
Göteborg,57.7072,11.9668
Malmö,55.6059,13.0007
Uppsala,59.8588,17.6389
Sollentuna,59.428,17.9509
Västerås,59.6162,16.5528
Örebro,59.2741,15.2066
Linköping,58.4109,15.6216
Helsingborg,56.0467,12.6944
Jönköping,57.7814,14.1562
Norrköping,58.5942,16.1826
Huddinge,59.2371,17.9819
Lund,55.7058,13.1932
Umeå,63.8284,20.2597
Haninge,59.1677,18.1448
Gävle,60.6745,17.1417
Borås,57.721,12.9401
Södertälje,59.1955,17.6253
Eskilstuna,59.3666,16.5077
Solna,59.36,18.0009
Halmstad,56.6745,12.8568
Växjö,56.8777,14.8091
Karlstad,59.3793,13.5036
Mölndal,57.6554,12.0138
Täby,59.4439,18.0687
Sundsvall,62.3913,17.3063
#DK,Danimarka,Europe/Copenhagen
Kopenhag,55.6759,12.5655,København,Copenhagen
Århus,56.1567,10.2108
Odense,55.3959,10.3883
Aalborg,57.048,9.9187
Frederiksberg,55.6794,12.5346
Esbjerg,55.4703,8.4519
Horsens,55.8607,9.8503
Randers,56.4607,10.0364
Kolding,55.4904,9.4722
Vejle,55.7093,9.5357
Hvidovre,55.6572,12.4736
Greve,55.5833,12.3
Herning,56.1362,8.9766
Roskilde,55.6415,12.0803
Silkeborg,56.1697,9.5451
Næstved,55.2299,11.7609
Charlottenlund,55.7524,12.5745
Ballerup,55.7317,12.3633
Fredericia,55.5657,9.7526
Hørsholm,55.881,12.5011
Helsingør,56.0361,12.6136
Viborg,56.4532,9.402
Køge,55.458,12.1821
Holstebro,56.3601,8.6161
Slagelse,55.4028,11.3546
Taastrup,55.6501,12.3016
Hillerød,55.9279,12.3008
Rødovre,55.6806,12.4537
Albertslund,55.6569,12.3638
#BG,Bulgaristan,Europe/Sofia
Sofya,42.6975,23.3241,Sofia
Filibe,42.15,24.75,Plovdiv
Varna,43.2167,27.9167
Burgas,42.5061,27.4678
Ruse,43.8487,25.9534
Stara Zagora,42.4328,25.6419
Pleven,43.4167,24.6167
Sliven,42.6858,26.3292
Dobrich,43.5667,27.8333
Şumnu,43.2706,26.9229,Shumen
Pernik,42.6,23.0333
Yambol,42.4833,26.5
Haskovo,41.9342,25.5556
Pazardzhik,42.2,24.3333
Blagoevgrad,42.0167,23.1
Veliko Tŭrnovo,43.0812,25.629
Gabrovo,42.8747,25.3342
Vratsa,43.21,23.5625
Kazanlak,42.6167,25.4
Vidin,43.9916,22.8824
Asenovgrad,42.0167,24.8667
Kırcaali,41.65,25.3667,Kardzhali
Kyustendil,42.2839,22.6911
Montana,43.4125,23.225
Dimitrovgrad,42.05,25.6
Lovech,43.1333,24.7167
#AZ,Azerbaycan,Asia/Baku
Bakü,40.3777,49.892,Baku
Gence,40.6828,46.3606,Ganja
Sumqayıt,40.5897,49.6686
Lankaran,38.7543,48.8506
Yevlakh,40.6183,47.1501
#NO,Norveç,Europe/Oslo
Oslo,59.9127,10.7461
Bergen,60.393,5.3242
Trondheim,63.4305,10.3951
Stavanger,58.9701,5.7333
Drammen,59.7439,10.2045
Fredrikstad,59.2181,10.9298
Kristiansand,58.1467,7.9956
Sandnes,58.8524,5.7352
Asker,59.8333,10.4372
Tromsø,69.6489,18.9551
Sarpsborg,59.2839,11.1096
Skien,59.2096,9.609
#AD,Andorra,Europe/Andorra
Andorra la Vella,42.5078,1.5211
#AE,Birleşik Arap Emirlikleri,Asia/Dubai
Dubai,25.0772,55.3093
Sharjah,25.3374,55.4121
Abu Dabi,24.4512,54.397,Abu Dhabi
#AF,Afganistan,Asia/Kabul
Kabul,34.5281,69.1723
#AG,Antigua ve Barbuda,America/Antigua
Saint John’s,17.121,-61.8433
#AL,Arnavutluk,Europe/Tirane
Tiran,41.3275,19.8189,Tirana
#AM,Ermenistan,Asia/Yerevan
Yerevan,40.1811,44.5136
#AO,Angola,Africa/Luanda
Luanda,-8.8368,13.2343
#AR,Arjantin,America/Argentina/Buenos_Aires
Buenos Aires,-34.6131,-58.3772
#AR,Arjantin,America/Argentina/Cordoba
Córdoba,-31.4135,-64.181
Rosario,-32.9468,-60.6393
#AS,Amerikan Samoası,Pacific/Pago_Pago
Pago Pago,-14.2781,-170.7025
#AU,Avustralya,Australia/Sydney
Sidney,-33.8678,151.2073,Sydney
#AU,Avustralya,Australia/Melbourne
Melbourne,-37.814,144.9633
#AU,Avustralya,Australia/Brisbane
Brisbane,-27.4679,153.0281
#AU,Avustralya,Australia/Perth
Perth,-31.9522,115.8614
#AU,Avustralya,Australia/Adelaide
Adelaide,-34.9287,138.5986
#AU,Avustralya,Australia/Brisbane
Gold Coast,-28.0003,153.4309
#AU,Avustralya,Australia/Sydney
Canberra,-35.2835,149.1281
Newcastle,-32.9295,151.7801
Wollongong,-34.424,150.8935
#AU,Avustralya,Australia/Brisbane
Logan City,-27.6392,153.1094
#AU,Avustralya,Australia/Melbourne
Geelong,-38.1471,144.3607
#AU,Avustralya,Australia/Hobart
Hobart,-42.8794,147.3294
#AW,Aruba,America/Aruba
Oranjestad,12.524,-70.027
#AX,Åland Adaları,Europe/Mariehamn
Mariehamn,60.0973,19.9348
#BA,Bosna-Hersek,Europe/Sarajevo
Saraybosna,43.8486,18.3564,Sarajevo
Banja Luka,44.7784,17.1939
Zenica,44.2017,17.904
Tuzla,44.5384,18.6671
Mostar,43.3433,17.8081
Bihać,44.8169,15.8708
#BB,Barbados,America/Barbados
Bridgetown,13.1073,-59.6202
#BD,Bangladeş,Asia/Dhaka
Dhaka,23.7104,90.4074
Chittagong,22.3384,91.8317
Khulna,22.8098,89.5644
#BF,Burkina Faso,Africa/Ouagadougou
Ouagadougou,12.3657,-1.5339
#BH,Bahreyn,Asia/Bahrain
Manama,26.2279,50.5857
#BI,Burundi,Africa/Bujumbura
Gitega,-3.4271,29.9246
#BJ,Benin,Africa/Porto-Novo
Porto-Novo,6.4965,2.6036
#BN,Brunei,Asia/Brunei
Bandar Seri Begawan,4.8903,114.9401
#BO,Bolivya,America/La_Paz
Santa Cruz de la Sierra,-17.7863,-63.1812
Sucre,-19.0333,-65.2627
#BR,Brezilya,America/Sao_Paulo
São Paulo,-23.5475,-46.6361
Rio de Janeiro,-22.9064,-43.1822
#BR,Brezilya,America/Bahia
Salvador,-12.9711,-38.5108
#BR,Brezilya,America/Fortaleza
Fortaleza,-3.7172,-38.5431
#BR,Brezilya,America/Sao_Paulo
Belo Horizonte,-19.9208,-43.9378
Brasília,-15.7797,-47.9297
Curitiba,-25.4278,-49.2731
#BR,Brezilya,America/Manaus
Manaus,-3.1019,-60.025
#BR,Brezilya,America/Recife
Recife,-8.0539,-34.8811
#BR,Brezilya,America/Belem
Belém,-1.4558,-48.5044
#BR,Brezilya,America/Sao_Paulo
Porto Alegre,-30.0328,-51.2302
Goiânia,-16.6786,-49.2539
Guarulhos,-23.4628,-46.5333
Campinas,-22.9056,-47.0608
Nova Iguaçu,-22.7592,-43.4511
#BS,Bahamalar,America/Nassau
Nassau,25.0582,-77.3431
#BT,Butan,Asia/Thimphu
Thimphu,27.4661,89.6419
#BW,Botsvana,Africa/Gaborone
Gaborone,-24.6545,25.9086
#BY,Belarus,Europe/Minsk
Minsk,53.9,27.5667
#BZ,Belize,America/Belize
Belmopan,17.25,-88.7667
#CA,Kanada,America/Toronto
Toronto,43.7001,-79.4163
Montréal,45.5088,-73.5878
#CA,Kanada,America/Edmonton
Calgary,51.0501,-114.0853
#CA,Kanada,America/Toronto
Ottawa,45.4112,-75.6981
#CA,Kanada,America/Edmonton
Edmonton,53.5501,-113.4687
#CA,Kanada,America/Toronto
Mississauga,43.5789,-79.6583
North York,43.7668,-79.4163
#CA,Kanada,America/Winnipeg
Winnipeg,49.8844,-97.147
#CA,Kanada,America/Vancouver
Vancouver,49.2497,-123.1193
#CA,Kanada,America/Toronto
Scarborough,43.7722,-79.2567
Québec,46.8123,-71.2145
Hamilton,43.2501,-79.8496
Brampton,43.6834,-79.7663
#CA,Kanada,America/Vancouver
Surrey,49.1063,-122.8251
#CA,Kanada,America/Toronto
Laval,45.5699,-73.692
#CA,Kanada,America/Halifax
Halifax,44.6464,-63.5729
#CA,Kanada,America/Toronto
Etobicoke,43.6542,-79.5671
London,42.9834,-81.233
Oshawa,43.9001,-78.8496
#CA,Kanada,America/Vancouver
Victoria,48.4359,-123.3516
#CA,Kanada,America/Toronto
Windsor,42.3001,-83.0165
Markham,43.8668,-79.2663
Gatineau,45.4772,-75.7016
Vaughan,43.8361,-79.4983
Kitchener,43.4254,-80.5112
Longueuil,45.5312,-73.5181
#CA,Kanada,America/Vancouver
Burnaby,49.2664,-122.9526
Ladner,49.0894,-123.0824
#CD,Kongo - Kinşasa,Africa/Kinshasa
Kinshasa,-4.3276,15.3136
#CD,Kongo - Kinşasa,Africa/Lubumbashi
Lubumbashi,-11.6609,27.4794
#CF,Orta Afrika Cumhuriyeti,Africa/Bangui
Bangui,4.3612,18.555
#CG,Kongo - Brazavil,Africa/Brazzaville
Brazzaville,-4.2661,15.2832
#CI,Côte d’Ivoire,Africa/Abidjan
Abidjan,5.3544,-4.0017
Yamoussoukro,6.8205,-5.2767
#CK,Cook Adaları,Pacific/Rarotonga
Avarua,-21.2075,-159.7755
#CL,Şili,America/Santiago
Santiago,-33.4569,-70.6483
#CM,Kamerun,Africa/Douala
Douala,4.0483,9.7043
Yaoundé,3.8667,11.5167
#CN,Çin,Asia/Shanghai
Shanghai,31.2222,121.4581
Pekin,39.9075,116.3972,Beijing
Tianjin,39.1422,117.1767
Guangzhou,23.1167,113.25
Shenzhen,22.5455,114.0683
Wuhan,30.5833,114.2667
Dongguan,23.018,113.7487
Chongqing,29.5628,106.5528
Chengdu,30.6667,104.0667
Nanjing,32.0617,118.7778
Nanchong,30.7951,106.0847
Xi’an,34.2583,108.9286
Shenyang,41.7922,123.4328
Hangzhou,30.2936,120.1614
Harbin,45.75,126.65
Tai’an,36.1853,117.12
Suzhou,31.3041,120.5954
Shantou,23.3681,116.7148
Jinan,36.6683,116.9972
Zhengzhou,34.7578,113.6486
Changchun,43.88,125.3228
Dalian,38.9122,121.6022
#CO,Kolombiya,America/Bogota
Bogotá,4.6097,-74.0817
Cali,3.4372,-76.5225
Medellín,6.2518,-75.5636
Barranquilla,10.9685,-74.7813
#CR,Kosta Rika,America/Costa_Rica
San José,9.9333,-84.0833
#CU,Küba,America/Havana
Havana,23.133,-82.383
#CV,Cabo Verde,Atlantic/Cape_Verde
Praia,14.9315,-23.5125
#CW,Curaçao,America/Curacao
Willemstad,12.1084,-68.9335
#CZ,Çekya,Europe/Prague
Prag,50.088,14.4208,Prague
#DJ,Cibuti,Africa/Djibouti
Djibouti,11.589,43.145
#DM,Dominika,America/Dominica
Roseau,15.3017,-61.3881
#DO,Dominik Cumhuriyeti,America/Santo_Domingo
Santo Domingo,18.4719,-69.8923
Santiago de los Caballeros,19.4517,-70.697
#DZ,Cezayir,Africa/Algiers
Algiers,36.7323,3.0875
#EC,Ekvador,America/Guayaquil
Guayaquil,-2.1962,-79.8862
Quito,-0.2298,-78.525
#EE,Estonya,Europe/Tallinn
Tallinn,59.437,24.7535
#EG,Mısır,Africa/Cairo
Kahire,30.0626,31.2497,Cairo
İskenderiye,31.2018,29.9158,Alexandria
Giza,30.0094,31.2086
#ER,Eritre,Africa/Asmara
Asmara,15.3381,38.9318
#ES,İspanya,Europe/Madrid
Madrid,40.4165,-3.7026
Barselona,41.3888,2.159,Barcelona
Valencia,39.4697,-0.3774
Sevilla,37.3828,-5.9732
Zaragoza,41.6561,-0.8773
Málaga,36.7202,-4.4203
Murcia,37.987,-1.13
Palma,39.5694,2.6502
#ET,Etiyopya,Africa/Addis_Ababa
Addis Ababa,9.025,38.7469
#FI,Finlandiya,Europe/Helsinki
Helsinki,60.1695,24.9354
Espoo,60.2052,24.6522
Tampere,61.4991,23.7871
Vantaa,60.2941,25.041
Turku,60.4515,22.2687
Oulu,65.0124,25.4682
#FJ,Fiji,Pacific/Fiji
Suva,-18.1416,178.4415
#FO,Faroe Adaları,Atlantic/Faroe
Tórshavn,62.0097,-6.7716
#GA,Gabon,Africa/Libreville
Libreville,0.3924,9.4536
#GE,Gürcistan,Asia/Tbilisi
Tiflis,41.6941,44.8337,Tbilisi
#GF,Fransız Guyanası,America/Cayenne
Cayenne,4.9333,-52.3333
#GG,Guernsey,Europe/Guernsey
Saint Peter Port,49.4598,-2.5353
#GH,Gana,Africa/Accra
Accra,5.556,-0.1969
Kumasi,6.6885,-1.6244
#GI,Cebelitarık,Europe/Gibraltar
Gibraltar,36.1447,-5.3526
#GL,Grönland,America/Nuuk
Nuuk,64.1835,-51.7216
#GM,Gambiya,Africa/Banjul
Banjul,13.4527,-16.578
#GN,Gine,Africa/Conakry
Camayenne,9.535,-13.6878
Conakry,9.538,-13.6773
#GP,Guadeloupe,America/Guadeloupe
Basse-Terre,15.9971,-61.7321
#GQ,Ekvator Ginesi,Africa/Malabo
Malabo,3.7558,8.7817
#GR,Yunanistan,Europe/Athens
Atina,37.9838,23.7278,Athens
Selanik,40.6436,22.9309,Thessaloníki
Pátra,38.2444,21.7344
Piraeus,37.942,23.6462
Lárisa,39.6369,22.4176
Peristéri,38.0154,23.6919
Irákleion,35.3279,25.1434
Kallithéa,37.95,23.7
Acharnés,38.0833,23.7333
Kalamariá,40.5825,22.9503
Níkaia,37.9667,23.65
Glyfáda,37.8629,23.758
Volos,39.361,22.9425
Ílion,38.0333,23.7
Ilioúpoli,37.9315,23.7678
Keratsíni,37.9625,23.6197
Khalándrion,38.0237,23.8007
Néa Smýrni,37.945,23.7142
Maroúsi,38.05,23.8
Agios Dimitrios,37.9333,23.7333
Zográfos,37.9757,23.7691
Aigáleo,37.9833,23.6833
Néa Ionía,38.0357,23.7573
Ioánnina,39.6649,20.8519
Palaió Fáliro,37.9281,23.701
Korydallós,37.9847,23.6471
Tríkala,39.5549,21.7684
Výronas,37.9611,23.753
Agía Paraskeví,38.0167,23.8333
Galátsi,38.0167,23.75
Chalkída,38.4635,23.6028
Petroúpolis,38.0419,23.6849
Sérres,41.085,23.5476
Ródos,36.4356,28.222
Kalamata,37.0391,22.1126
Kavála,40.9396,24.4069
Chaniá,35.5112,24.0292
Kateríni,40.2696,22.5061
Alexandroupoli,40.8499,25.8764
Lamía,38.9,22.4333
Irákleio,38.0528,23.7652
İskeçe,41.1349,24.888,Xánthi
Kifisiá,38.0744,23.8111
Agrínio,38.6214,21.4078
Chaïdári,38.0114,23.666
Gümülcine,41.1192,25.4053,Komotiní
Sykiés,40.6494,22.9508
Dráma,41.1528,24.1473
Véroia,40.5244,22.2024
Álimos,37.9103,23.7236
#GT,Guatemala,America/Guatemala
Guatemala City,14.6407,-90.5133
#GW,Gine-Bissau,Africa/Bissau
Bissau,11.8636,-15.5977
#GY,Guyana,America/Guyana
Georgetown,6.8045,-58.1553
#HK,Çin Hong Kong ÖİB,Asia/Hong_Kong
Hong Kong,22.2783,114.1747
Kowloon,22.3167,114.1833
#HN,Honduras,America/Tegucigalpa
Tegucigalpa,14.0818,-87.2068
#HR,Hırvatistan,Europe/Zagreb
Zagreb,45.8144,15.978
#HT,Haiti,America/Port-au-Prince
Port-au-Prince,18.5435,-72.3388
#HU,Macaristan,Europe/Budapest
Budapeşte,47.4984,19.0404,Budapest
#ID,Endonezya,Asia/Jakarta
Cakarta,-6.2146,106.8451,Jakarta
Surabaya,-7.2492,112.7508
Medan,3.5833,98.6667
Bandung,-6.9222,107.6069
Bekasi,-6.2349,106.9896
Palembang,-2.9167,104.7458
Tangerang,-6.1781,106.63
#ID,Endonezya,Asia/Makassar
Makassar,-5.1486,119.4319
#ID,Endonezya,Asia/Jakarta
South Tangerang,-6.2886,106.7179
Semarang,-6.9931,110.4208
Depok,-6.4,106.8186
Batam,1.1494,104.0249
#IE,İrlanda,Europe/Dublin
Dublin,53.3331,-6.2489
Cork,51.898,-8.4706
#IL,İsrail,Asia/Jerusalem
Kudüs,31.769,35.2163,Jerusalem
#IM,Man Adası,Europe/Isle_of_Man
Douglas,54.15,-4.4833
#IN,Hindistan,Asia/Kolkata
Mumbai,19.0728,72.8826
Delhi,28.6519,77.2315
Bengaluru,12.9719,77.5937
Kolkata,22.5626,88.363
Chennai,13.0878,80.2785
New Delhi,28.6358,77.2245
#IQ,Irak,Asia/Baghdad
Bağdat,33.3406,44.4009,Baghdad
Basrah,30.5085,47.7804
Musul,36.335,43.1189,Mosul
#IR,İran,Asia/Tehran
Tahran,35.6944,51.4215,Tehran
Mashhad,36.3156,59.568
Isfahan,32.6525,51.6746
Karaj,35.8327,50.9915
Tebriz,38.08,46.2919,Tabriz
Shiraz,29.6103,52.5311
#IS,İzlanda,Atlantic/Reykjavik
Reykjavík,64.1355,-21.8954
#IT,İtalya,Europe/Rome
Roma,41.8919,12.5113,Rome
Milano,45.4643,9.1895,Milan
Naples,40.8522,14.2681
Turin,45.0705,7.6868
Palermo,38.132,13.3356
Genoa,44.4048,8.9444
Bologna,44.4938,11.3387
Florence,43.7792,11.2463
Catania,37.4922,15.0704
Bari,41.1207,16.8698
Messina,38.1939,15.5526
Verona,45.4299,10.9844
Padova,45.408,11.8859
#JE,Jersey,Europe/Jersey
Saint Helier,49.188,-2.1049
#JM,Jamaika,America/Jamaica
Kingston,17.997,-76.7936
#JO,Ürdün,Asia/Amman
Amman,31.9552,35.945
#JP,Japonya,Asia/Tokyo
Tokyo,35.6895,139.6917
Yokohama,35.4333,139.65
Osaka,34.6937,135.5022
Nagoya,35.1815,136.9064
Sapporo,43.0667,141.35
Kobe,34.6913,135.183
Kyoto,35.0211,135.7538
Fukuoka,33.6,130.4167
Kawasaki,35.5206,139.7172
Saitama,35.9081,139.6566
Hiroshima,34.4,132.45
Yono,35.8833,139.6333
Sendai,38.2667,140.8667
#KE,Kenya,Africa/Nairobi
Nairobi,-1.2833,36.8167
#KG,Kırgızistan,Asia/Bishkek
Bişkek,42.87,74.59,Bishkek
#KH,Kamboçya,Asia/Phnom_Penh
Phnom Penh,11.5625,104.916
#KI,Kiribati,Pacific/Tarawa
Tarawa,1.3278,172.977
#KM,Komorlar,Indian/Comoro
Moroni,-11.7022,43.2551
#KN,Saint Kitts ve Nevis,America/St_Kitts
Basseterre,17.2955,-62.725
#KP,Kuzey Kore,Asia/Pyongyang
Pyongyang,39.0339,125.7543
#KR,Güney Kore,Asia/Seoul
Seoul,37.566,126.9784
Busan,35.1017,129.03
Incheon,37.4565,126.7052
Daegu,35.8703,128.5911
Daejeon,36.3491,127.3849
Gwangju,35.1547,126.9156
Suwon,37.2911,127.0089
Goyang-si,37.6564,126.835
Seongnam-si,37.4386,127.1378
#KW,Kuveyt,Asia/Kuwait
Kuwait City,29.3697,47.9783
#KY,Cayman Adaları,America/Cayman
George Town,19.2866,-81.3744
#KZ,Kazakistan,Asia/Almaty
Almaty,43.2567,76.9286
Nur-Sultan,51.1801,71.446
#LA,Laos,Asia/Vientiane
Vientiane,17.9667,102.6
#LB,Lübnan,Asia/Beirut
Beyrut,33.8933,35.5016,Beirut
#LC,Saint Lucia,America/St_Lucia
Castries,13.9957,-61.0061
#LK,Sri Lanka,Asia/Colombo
Colombo,6.9355,79.8487
#LR,Liberya,Africa/Monrovia
Monrovia,6.3005,-10.7969
#LS,Lesotho,Africa/Maseru
Maseru,-29.3167,27.4833
#LT,Litvanya,Europe/Vilnius
Vilnius,54.6892,25.2798
#LU,Lüksemburg,Europe/Luxembourg
Luxembourg,49.6117,6.13
#LV,Letonya,Europe/Riga
Riga,56.946,24.1059
#LY,Libya,Africa/Tripoli
Tripoli,32.8874,13.1873
#MA,Fas,Africa/Casablanca
Casablanca,33.5883,-7.6114
Rabat,34.0132,-6.8326
#MC,Monako,Europe/Monaco
Monaco,43.7333,7.4167
#MD,Moldova,Europe/Chisinau
Chisinau,47.0056,28.8575
#ME,Karadağ,Europe/Podgorica
Podgorica,42.4411,19.2636
#MG,Madagaskar,Indian/Antananarivo
Antananarivo,-18.9137,47.5361
#MH,Marshall Adaları,Pacific/Majuro
Majuro,7.0897,171.3803
#MK,Kuzey Makedonya,Europe/Skopje
Üsküp,41.9965,21.4314,Skopje
Bitola,41.0314,21.3347
Kumanovo,42.1322,21.7144
Prilep,41.3451,21.555
Tetovo,42.0097,20.9716
Čair,42.0153,21.4411
Kisela Voda,41.9489,21.5028
Veles,41.7156,21.7756
Ohrid,41.1172,20.8019
Gostivar,41.796,20.9082
Shtip,41.7458,22.1958
Strumica,41.4375,22.6433
Centar Župa,41.4785,20.5594
#ML,Mali,Africa/Bamako
Bamako,12.65,-8
#MM,Myanmar (Burma),Asia/Yangon
Yangon,16.8053,96.1561
Mandalay,21.9747,96.0836
Nay Pyi Taw,19.745,96.1297
#MN,Moğolistan,Asia/Ulaanbaatar
Ulan Bator,47.9077,106.8832
#MO,Çin Makao ÖİB,Asia/Macau
Macau,22.2006,113.5461
#MP,Kuzey Mariana Adaları,Pacific/Saipan
Saipan,15.2123,145.7545
#MQ,Martinik,America/Martinique
Fort-de-France,14.6037,-61.0742
#MR,Moritanya,Africa/Nouakchott
Nouakchott,18.0858,-15.9785
#MU,Mauritius,Indian/Mauritius
Port Louis,-20.1619,57.4989
#MV,Maldivler,Indian/Maldives
Male,4.1752,73.5092
#MW,Malavi,Africa/Blantyre
Lilongwe,-13.9669,33.7873
#MX,Meksika,America/Mexico_City
Mexico City,19.4285,-99.1277
Iztapalapa,19.3553,-99.0622
Ecatepec de Morelos,19.6049,-99.0606
Guadalajara,20.6668,-103.3918
Puebla,19.0379,-98.2035
#MX,Meksika,America/Ciudad_Juarez
Juárez,31.7202,-106.4608
#MX,Meksika,America/Tijuana
Tijuana,32.5027,-117.0037
#MX,Meksika,America/Mexico_City
León de los Aldama,21.1291,-101.6737
Gustavo Adolfo Madero,19.4939,-99.1107
Zapopan,20.7236,-103.3848
#MX,Meksika,America/Monterrey
Monterrey,25.6751,-100.3185
#MX,Meksika,America/Mexico_City
Ciudad Nezahualcoyotl,19.4006,-99.0148
#MY,Malezya,Asia/Kuala_Lumpur
Kota Bharu,6.1236,102.2433
Kuala Lumpur,3.1412,101.6865
#MZ,Mozambik,Africa/Maputo
Maputo,-25.9655,32.5832
#NA,Namibya,Africa/Windhoek
Windhoek,-22.5594,17.0832
#NC,Yeni Kaledonya,Pacific/Noumea
Nouméa,-22.2741,166.4488
#NE,Nijer,Africa/Niamey
Niamey,13.5137,2.1098
#NG,Nijerya,Africa/Lagos
Lagos,6.4541,3.3947
Kano,12.0001,8.5167
Ibadan,7.3776,3.9059
Kaduna,10.5264,7.4388
Port Harcourt,4.7774,7.0134
Benin City,6.3381,5.6258
Maiduguri,11.8469,13.1571
Abuja,9.0579,7.4951
#NI,Nikaragua,America/Managua
Managua,12.1328,-86.2504
#NP,Nepal,Asia/Kathmandu
Kathmandu,27.7017,85.3206
#NZ,Yeni Zelanda,Pacific/Auckland
Wellington,-41.2866,174.7756
#OM,Umman,Asia/Muscat
Muscat,23.5841,58.4078
#PA,Panama,America/Panama
Panamá,8.9936,-79.5197
#PE,Peru,America/Lima
Lima,-12.0432,-77.0282
#PF,Fransız Polinezyası,Pacific/Tahiti
Papeete,-17.5373,-149.5665
#PG,Papua Yeni Gine,Pacific/Port_Moresby
Port Moresby,-9.4772,147.1509
#PH,Filipinler,Asia/Manila
Quezon City,14.6488,121.0509
Manila,14.6042,120.9822
Caloocan City,14.6495,120.9679
Budta,7.2042,124.4397
Davao,7.0731,125.6128
Malingao,7.1608,124.475
#PK,Pakistan,Asia/Karachi
Karachi,24.8608,67.0104
Lahore,31.558,74.3507
Faisalabad,31.4155,73.0897
Rawalpindi,33.5973,73.0479
Multan,30.1968,71.4782
Hyderabad,25.3924,68.3737
Gujranwala,32.1557,74.187
Peshawar,34.008,71.5785
Islamabad,33.7215,73.0433
#PL,Polonya,Europe/Warsaw
Varşova,52.2298,21.0118,Warsaw
Łódź,51.7706,19.4739
Kraków,50.0614,19.9366
Wrocław,51.1,17.0333
Poznań,52.4069,16.9299
Gdańsk,54.3523,18.6491
Szczecin,53.4289,14.553
Bydgoszcz,53.1235,18.0076
Lublin,51.25,22.5667
Katowice,50.2584,19.0275
#PR,Porto Riko,America/Puerto_Rico
San Juan,18.4663,-66.1057
#PT,Portekiz,Europe/Lisbon
Lizbon,38.7167,-9.1333,Lisbon
#PY,Paraguay,America/Asuncion
Asunción,-25.2865,-57.647
#QA,Katar,Asia/Qatar
Doha,25.2855,51.531
#RE,Reunion,Indian/Reunion
Saint-Denis,-20.8823,55.4504
#RO,Romanya,Europe/Bucharest
Bükreş,44.4323,26.1063,Bucharest
Iaşi,47.1667,27.6
Cluj-Napoca,46.7667,23.6
Timişoara,45.7537,21.2257
Craiova,44.3167,23.8
Köstence,44.1807,28.6343,Constanţa
Galaţi,45.4369,28.0503
Braşov,45.6486,25.6061
#RS,Sırbistan,Europe/Belgrade
Belgrad,44.804,20.4651,Belgrade
#RU,Rusya,Europe/Moscow
Moskova,55.7522,37.6156,Moscow
Saint Petersburg,59.9386,30.3141
#RU,Rusya,Asia/Novosibirsk
Novosibirsk,55.0415,82.9346
#RU,Rusya,Asia/Yekaterinburg
Yekaterinburg,56.8519,60.6122
#RU,Rusya,Europe/Moscow
Nizhniy Novgorod,56.3287,44.002
#RU,Rusya,Europe/Samara
Samara,53.2001,50.15
#RU,Rusya,Asia/Omsk
Omsk,54.9924,73.3686
#RU,Rusya,Europe/Moscow
Kazan,55.7887,49.1221
Rostov-na-Donu,47.2313,39.7233
#RU,Rusya,Asia/Yekaterinburg
Chelyabinsk,55.154,61.4291
Ufa,54.7431,55.9678
#RU,Rusya,Europe/Volgograd
Volgograd,48.7194,44.5018
#RW,Ruanda,Africa/Kigali
Kigali,-1.95,30.0588
#SB,Solomon Adaları,Pacific/Guadalcanal
Honiara,-9.4333,159.95
#SC,Seyşeller,Indian/Mahe
Victoria,-4.62,55.455
#SD,Sudan,Africa/Khartoum
Khartoum,15.5518,32.5324
Omdurman,15.6445,32.4777
#SG,Singapur,Asia/Singapore
Singapore,1.2897,103.8501
#SI,Slovenya,Europe/Ljubljana
Ljubljana,46.0511,14.5051
#SK,Slovakya,Europe/Bratislava
Bratislava,48.1482,17.1067
#SL,Sierra Leone,Africa/Freetown
Freetown,8.4871,-13.2356
#SN,Senegal,Africa/Dakar
Dakar,14.6937,-17.4441
#SO,Somali,Africa/Mogadishu
Mogadishu,2.0371,45.3438
#SR,Surinam,America/Paramaribo
Paramaribo,5.8664,-55.1668
#SS,Güney Sudan,Africa/Juba
Juba,4.8517,31.5825
#ST,Sao Tome ve Principe,Africa/Sao_Tome
São Tomé,0.3365,6.7273
#SV,El Salvador,America/El_Salvador
San Salvador,13.6893,-89.1872
#SY,Suriye,Asia/Damascus
Halep,36.2012,37.1612,Aleppo
Şam,33.5102,36.2913,Damascus
#SZ,Esvatini,Africa/Mbabane
Mbabane,-26.3167,31.1333
#TD,Çad,Africa/Ndjamena
N'Djamena,12.1067,15.0444
#TG,Togo,Africa/Lome
Lomé,6.1287,1.2215
#TH,Tayland,Asia/Bangkok
Bangkok,13.754,100.5014
#TJ,Tacikistan,Asia/Dushanbe
Dushanbe,38.5358,68.779
#TL,Timor-Leste,Asia/Dili
Dili,-8.5586,125.5736
#TM,Türkmenistan,Asia/Ashgabat
Aşkabat,37.95,58.3833,Ashgabat
#TN,Tunus,Africa/Tunis
Tunis,36.819,10.1658
#TO,Tonga,Pacific/Tongatapu
Nuku‘alofa,-21.1394,-175.2018
#TT,Trinidad ve Tobago,America/Port_of_Spain
Port of Spain,10.6667,-61.5189
#TW,Tayvan,Asia/Taipei
Taipei,25.0478,121.5319
Kaohsiung,22.6163,120.3133
Taichung,24.1469,120.6839
#TZ,Tanzanya,Africa/Dar_es_Salaam
Dar es Salaam,-6.8235,39.2695
Dodoma,-6.1722,35.7395
#UA,Ukrayna,Europe/Kyiv
Kiev,50.4547,30.5238,Kyiv
Kharkiv,49.9808,36.2527
Dnipro,48.4593,35.0386
Donetsk,48.023,37.8022
Odessa,46.4775,30.7326
#UG,Uganda,Africa/Kampala
Kampala,0.3163,32.5822
#UY,Uruguay,America/Montevideo
Montevideo,-34.9033,-56.1882
#UZ,Özbekistan,Asia/Tashkent
Taşkent,41.2647,69.2163,Tashkent
#VC,Saint Vincent ve Grenadinler,America/St_Vincent
Kingstown,13.1553,-61.2274
#VE,Venezuela,America/Caracas
Caracas,10.488,-66.8792
Maracaibo,10.6666,-71.6124
Maracay,10.2354,-67.5911
Valencia,10.162,-68.0076
#VI,ABD Virjin Adaları,America/St_Thomas
Charlotte Amalie,18.3419,-64.9307
#VN,Vietnam,Asia/Ho_Chi_Minh
Ho Chi Minh City,10.823,106.6296
#VN,Vietnam,Asia/Bangkok
Hanoi,21.0245,105.8412
#VU,Vanuatu,Pacific/Efate
Port-Vila,-17.7365,168.3137
#WS,Samoa,Pacific/Apia
Apia,-13.8333,-171.7667
#XK,Kosova,Europe/Belgrade
Priştine,42.6727,21.1669,Pristina
Prizren,42.2139,20.7397
Mitrovicë,42.8833,20.8667
Gjakovë,42.3803,20.4308
Suva Reka,42.3586,20.825
Ferizaj,42.3706,21.1553
Glogovac,42.6283,20.8939
Gjilan,42.4605,21.4699
Deçan,42.5402,20.2879
Peć,42.6591,20.2883
Vitina,42.3214,21.3583
Istok,42.7808,20.4875
#YE,Yemen,Asia/Aden
Sanaa,15.3547,44.2067
#YT,Mayotte,Indian/Mayotte
Mamoudzou,-12.7823,45.2288
#ZA,Güney Afrika,Africa/Johannesburg
Cape Town,-33.9258,18.4232
Durban,-29.8579,31.0292
Johannesburg,-26.2023,28.0436
Soweto,-26.2678,27.8585
Pretoria,-25.7449,28.1878
#ZM,Zambiya,Africa/Lusaka
Lusaka,-15.4067,28.2871
#ZW,Zimbabve,Africa/Harare
Harare,-17.8277,31.0534`;
