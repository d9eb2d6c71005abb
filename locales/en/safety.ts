export const safety = {
  title: 'In an emergency',
  link: { short: 'Gas or smoke?', title: 'Smell gas or smoke?', message: 'See what to do now.' },
  first: {
    title: 'Get out first, then call.',
    message: 'If you smell gas, stop using this phone until you are outside.',
  },
  call: 'Call 112',
  followDispatcher:
    'Calling 112 is free. Say what happened and where you are, then do as the dispatcher tells you.',
  hazards: {
    gas: {
      title: 'Smell of gas',
      signs: 'A smell of rotten eggs, or hissing near a pipe, an appliance or a gas bottle.',
      steps: [
        'Light no flame and do not smoke. Touch no switch, socket or doorbell, and use no phone indoors.',
        'If you can do it at once, open the windows wide and close the gas valve.',
        'Get everyone out of the building by the stairs. Warn the neighbours by knocking.',
        'From outside, call 112, then the gas distributor.',
        'Stay out until the emergency crews let you back, and never turn the gas back on yourself.',
      ],
    },
    monoxide: {
      title: 'Carbon monoxide',
      signs:
        'It has no smell. The alarm sounds, or you have a headache or feel dizzy, sick or drowsy while a stove or boiler burns.',
      steps: [
        'Get everyone out into fresh air at once.',
        'If they are on your way, open doors and windows and turn the appliance off.',
        'Call 112 and say that you suspect carbon monoxide, even if you feel better outside.',
        'Stay out until the firefighters let you back. Do not use the appliance until an authorised firm has checked it.',
      ],
    },
    fire: {
      title: 'Sparks or smoke',
      signs: 'A socket, an appliance or the fuse board gives off sparks, smoke or a burning smell.',
      steps: [
        'Use no water. Do not touch the appliance, the wires or anyone in contact with them.',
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
        'If the water is rising, has reached the wiring or the ceiling sags, leave and call 112.',
      ],
    },
  },
};
