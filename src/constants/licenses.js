import { BSD_PARAGRAPHS, MIT_PARAGRAPHS, OFL_PARAGRAPHS } from './license-texts';

/** The notices that must ship inside the app. THIRD_PARTY_NOTICES.md lists the same copyright lines. */
export const BUNDLED_LICENSES = [
  {
    title: 'Constituency map layout',
    licenseName: 'MIT License',
    notices: [{ name: 'Hex layout', copyright: 'Copyright (c) 2017- Open Innovations' }],
    paragraphs: MIT_PARAGRAPHS,
  },
  {
    title: 'Typefaces',
    licenseName: 'SIL Open Font License 1.1',
    notices: [
      {
        name: 'Inter',
        copyright: 'Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)',
      },
      {
        name: 'Spline Sans',
        copyright:
          'Copyright 2021 The Spline Sans Project Authors (https://github.com/SorkinType/SplineSans)',
      },
    ],
    paragraphs: OFL_PARAGRAPHS,
  },
  {
    title: 'Icons and software',
    licenseName: 'MIT License',
    notices: [
      { name: 'Greenbench', copyright: 'Copyright (c) 2027 The Greenbench contributors' },
      { name: 'Feather', copyright: 'Copyright (c) 2014-2017 Cole Bemis' },
      { name: 'Async Storage, NetInfo', copyright: 'Copyright (c) 2015-present, Facebook, Inc.' },
      { name: 'axios', copyright: 'Copyright (c) 2014-present Matt Zabriskie & Collaborators' },
      { name: 'Bottom Sheet', copyright: 'Copyright (c) 2020 Mo Gorhom' },
      { name: 'colord', copyright: 'Copyright (c) 2020 Vlad Shilov' },
      { name: 'date-fns', copyright: 'Copyright (c) 2021 Sasha Koss and Lesha Koss' },
      { name: 'DateTimePicker', copyright: 'Copyright (c) 2019 React Native Community' },
      { name: 'Expo', copyright: 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)' },
      { name: 'Expo Google Fonts', copyright: 'Copyright (c) 2020 Expo' },
      {
        name: 'Expo Vector Icons',
        copyright: 'Copyright (c) 2015 Joel Arvidsson; Copyright (c) 2020 650 Industries',
      },
      { name: 'FlashList', copyright: 'Copyright 2022-present, Shopify Inc.' },
      { name: 'Gesture Handler, Reanimated', copyright: 'Copyright (c) 2016 Software Mansion' },
      { name: 'htmlparser2', copyright: 'Copyright 2010, 2011, Chris Winberry' },
      { name: 'NativeWind', copyright: 'Copyright (c) 2023 Mark Lawlor' },
      { name: 'p-limit', copyright: 'Copyright (c) Sindre Sorhus' },
      { name: 'React, React Native', copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.' },
      { name: 'React Hook Form', copyright: 'Copyright (c) 2019-present Beier(Bill) Luo' },
      { name: 'React Native Screens', copyright: 'Copyright (c) 2018 Software Mansion' },
      { name: 'React Native SVG', copyright: 'Copyright (c) [2015-2016] [Horcrux]' },
      { name: 'React Native Worklets', copyright: 'Copyright (c) 2024 nobody' },
      { name: 'Safe Area Context', copyright: 'Copyright (c) 2019 Th3rd Wave' },
      { name: 'TanStack Query', copyright: 'Copyright (c) 2021-present Tanner Linsley' },
      { name: 'Valibot', copyright: 'Copyright (c) Fabian Hiller' },
      { name: 'Zustand', copyright: 'Copyright (c) 2019 Paul Henschel' },
    ],
    paragraphs: MIT_PARAGRAPHS,
  },
  {
    title: 'HTML parsing',
    licenseName: 'BSD 2-Clause License',
    notices: [
      {
        name: 'domelementtype, domhandler, domutils, entities',
        copyright: 'Copyright (c) Felix Böhm. All rights reserved.',
      },
    ],
    paragraphs: BSD_PARAGRAPHS,
  },
];
