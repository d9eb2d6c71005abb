export const safety = {
  title: 'In an emergency',
  link: { short: 'Gas, smoke', title: 'Smell gas or smoke?', message: 'See what to do now.' },
  first: 'Get out first, then call.',
  call: 'Call 112',
  followDispatcher:
    'Calling 112 is free. Say what happened and where you are, then do as the dispatcher tells you.',
  hazards: {
    gas: {
      title: 'Smell of gas',
      signs: 'A smell of rotten eggs, or hissing near a pipe, an appliance or a gas bottle.',
      steps: [
        'Do not smoke or light a flame. Do not touch switches, sockets or doorbells, and do not use a phone indoors.',
        'Open the windows wide and close the gas valve, if you can do so straight away.',
        'Get everyone out of the building by the stairs. Warn the neighbours by knocking.',
        'From outside, call 112, then the gas distributor. Its emergency number is on its website and on your gas bill.',
        'Stay out until the emergency crews let you back in. Never turn the gas back on yourself.',
      ],
    },
    monoxide: {
      title: 'Carbon monoxide',
      signs:
        'It has no smell. The signs are the alarm going off, or a headache, dizziness, nausea or drowsiness while a stove or boiler is on.',
      steps: [
        'Get everyone out into fresh air at once.',
        'On your way out, open doors and windows and turn the appliance off, but do not linger.',
        'Call 112 and say that you suspect carbon monoxide, even if you feel better outside.',
        'Stay out until the firefighters let you back in. Do not use the appliance until an authorised firm has checked it.',
      ],
    },
    fire: {
      title: 'Sparks or smoke',
      signs: 'A socket, an appliance or the fuse board gives off sparks, smoke or a burning smell.',
      steps: [
        'Do not use water. Do not touch the appliance, the wires or anyone in contact with them.',
        'Cut the power at the main breaker, only if you can reach it safely.',
        'If there is smoke or fire, keep low, leave and close the doors behind you. Do not take the lift.',
        'From outside, call 112. Do not go back for anything.',
      ],
    },
    flood: {
      title: 'Flooding',
      signs: 'A pipe has burst, or water is coming from the ceiling, a wall or an appliance.',
      steps: [
        'Do not step in water that has reached sockets, cables or appliances.',
        'Cut the power at the fuse board, only if the board, your hands and the floor under you are dry.',
        'Close the main water valve, usually beside the meter. Tell the neighbours and the building manager.',
        'Leave and call 112 if the water is rising or has reached the wiring, or if the ceiling is sagging.',
      ],
    },
  },
};
